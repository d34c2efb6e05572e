import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ContactRow } from '@/components/ContactRow';
import { IconTile } from '@/components/IconTile';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { useDependencies } from '@/platform/DependenciesContext';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: { icon: IconName; title: string; body: string }[];
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps): ReactElement {
  const { config } = useDependencies();

  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>
        <View className="gap-1.5 py-1">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text selectable color="muted">
            {summary}
          </Text>
        </View>
        {sections.map((section) => (
          <Card key={section.title} className="gap-2.5 p-4">
            <View className="flex-row items-center gap-3">
              <IconTile icon={section.icon} size={36} />
              <Text role="heading" variant="bodyStrong" className="flex-1">
                {section.title}
              </Text>
            </View>
            <Text selectable variant="row" color="muted">
              {section.body}
            </Text>
          </Card>
        ))}
        <Card>
          <ContactRow email={config.contactEmail} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
