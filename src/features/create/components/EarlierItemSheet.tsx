import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { EarlierItem, PublishOptions } from '@/services/usePublishing';
import { normalizePhrase } from '@/utils/phrase';

interface EarlierItemSheetProps {
  earlierItem: EarlierItem;
  draftPhrase: string;
  onPublish: (options: PublishOptions) => void;
  onClose: () => void;
}

/** Asks what becomes of the item that was published before the draft's latest edits. */
export function EarlierItemSheet({
  earlierItem: { item, phrase },
  draftPhrase,
  onPublish,
  onClose,
}: EarlierItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const isPhraseShared = normalizePhrase(draftPhrase) === phrase;

  function publishWithChoice(action: 'delete' | 'keep'): void {
    onPublish({ earlierItemChoice: { itemId: item.id, action } });
  }

  return (
    <Sheet title={t('create.earlierItem.title')} onClose={onClose}>
      <Text variant="row" color="muted" className="mb-2">
        {t('create.earlierItem.message', { title: item.title })}
      </Text>
      <Button
        variant="danger"
        label={t('create.earlierItem.replace')}
        onPress={() => publishWithChoice('delete')}
      />
      {isPhraseShared ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      ) : (
        <Button
          variant="secondary"
          label={t('create.earlierItem.keep')}
          onPress={() => publishWithChoice('keep')}
        />
      )}
    </Sheet>
  );
}
