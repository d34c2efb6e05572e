import { router } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { KindBadge } from '@/components/KindBadge';
import { Text } from '@/components/Text';
import { selectHasUnsavedChanges } from '@/store/boardEditsSlice';
import { useAppSelector } from '@/store/hooks';
import type { OwnedItemRecord } from '@/store/ownedItemsSlice';
import { selectKnownPhrase } from '@/store/selectKnownPhrase';

interface ItemCardProps {
  item: Pick<OwnedItemRecord, 'id' | 'kind' | 'title' | 'phraseHint'>;
  statusBadge: ReactNode;
  action: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;
  children?: ReactNode;
}

/** A row with the item's phrase or its hint. A Post opens the Viewer, a Board the editor. */
export function ItemCard({ item, statusBadge, action, children }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, title, phraseHint } = item;
  const phrase = useAppSelector((state) => selectKnownPhrase(state, id));
  const hasUnsavedChanges = useAppSelector((state) => selectHasUnsavedChanges(state, id));

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(kind === 'board' ? `/items/${id}/edit` : `/items/${id}`)}
        className="gap-2.5 p-4 active:opacity-70"
      >
        <Text variant="bodyStrong" className="pr-9">
          {title}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <KindBadge kind={kind} />
          {statusBadge}
          <Badge icon="key" label={phrase ?? t('myItems.phraseHint', { hint: phraseHint ?? '' })} />
          {hasUnsavedChanges && (
            <Badge icon="cloud-off" color="warning" label={t('myItems.unsavedChanges')} />
          )}
        </View>
        {children}
      </Pressable>
      <IconButton {...action} color="muted" className="absolute right-1.5 top-1.5" />
    </Card>
  );
}
