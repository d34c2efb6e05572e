import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  /** A counter or a TextButton at the end of the line. */
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View className="min-h-7 flex-row items-center justify-between gap-3">
      <Text variant="label" color="muted" className="shrink">
        {label}
      </Text>
      {trailing}
    </View>
  );
}
