import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';

interface InteractionPillProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function InteractionPill({ icon, label, ...props }: InteractionPillProps): ReactElement {
  const isChecked = props['aria-checked'] === true;
  const color = isChecked ? 'onFill' : 'muted';

  return (
    <Pressable
      role="button"
      {...props}
      className={clsx(
        'min-h-11 flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-70',
        isChecked ? 'border-accentFill bg-accentFill' : 'border-border bg-control',
      )}
    >
      <Icon name={icon} color={color} size={18} />
      <Text variant="detailStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
