import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled = false,
  className,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'muted' : color;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <Text variant="rowStrong" color={contentColor} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
