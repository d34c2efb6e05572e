import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from '@/utils/haptics';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the options by their labels, instead of dividing the parent's width equally. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full border border-border bg-control px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            className={clsx('min-h-11 py-1 active:opacity-70', !isCompact && 'flex-1')}
          >
            <View
              className={clsx(
                'grow justify-center rounded-full px-3.5',
                isSelected ? 'bg-accentFill' : 'bg-control',
              )}
            >
              <Text
                variant="detailStrong"
                color={isSelected ? 'onFill' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
