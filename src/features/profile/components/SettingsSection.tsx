import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';

interface SettingsSectionProps {
  label: string;
  children: ReactNode;
}

export function SettingsSection({ label, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      <SectionLabel label={label} />
      <DividedCard>{children}</DividedCard>
    </View>
  );
}
