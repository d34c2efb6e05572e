import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({ title, subtitle, isSelected, onPress }: RadioCardProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={clsx(
        'rounded-card border bg-control active:opacity-70',
        isSelected ? 'border-accent' : 'border-border',
      )}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'accent' : 'muted'}
          />
        }
      />
    </Pressable>
  );
}
