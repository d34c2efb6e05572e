import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

/** One option of a single choice. Its own vertical padding spaces wrapped rows. */
export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const color = isSelected ? 'onFill' : 'muted';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-accentFill bg-accentFill' : 'border-border bg-control',
        )}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="detailStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
