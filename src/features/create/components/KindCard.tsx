import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { KIND_APPEARANCE } from '@/constants/icons';
import type { ItemKind } from '@/services/generated/schema';

const TRAITS = {
  post: [
    { icon: 'lock-outline', key: 'fixed' },
    { icon: 'schedule', key: 'shortLived' },
    { icon: 'explore', key: 'listable' },
  ],
  board: [
    { icon: 'sync', key: 'live' },
    { icon: 'more-time', key: 'extendable' },
    { icon: 'key', key: 'phraseOnly' },
  ],
} as const;

interface KindCardProps {
  kind: ItemKind;
  onPress: () => void;
}

export function KindCard({ kind, onPress }: KindCardProps): ReactElement {
  const { t } = useTranslation();
  const appearance = KIND_APPEARANCE[kind];
  const traitLabels = TRAITS[kind].map(({ key }) => t(`create.kind.trait.${key}`));

  return (
    <Pressable
      role="button"
      aria-label={t(`create.newItem.${kind}`)}
      accessibilityHint={[t(`create.kind.${kind}`), ...traitLabels].join('. ')}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      <Card className="gap-3.5 p-[18px]">
        <View className="flex-row items-center gap-3.5">
          <IconTile {...appearance} size={56} />
          <View className="flex-1">
            <Text variant="heading">{t(`common.kind.${kind}`)}</Text>
            <Text variant="row" color="muted">
              {t(`create.kind.${kind}`)}
            </Text>
          </View>
          <Icon name="arrow-forward" color={appearance.color} />
        </View>
        <View className="gap-2 border-t border-border pt-3.5">
          {TRAITS[kind].map(({ icon }, index) => (
            <View key={icon} className="flex-row items-center gap-2.5">
              <Icon name={icon} color={appearance.color} size={18} />
              <Text variant="row" className="flex-1">
                {traitLabels[index]}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Pressable>
  );
}
