import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DividedCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { useTimeLeft } from '@/components/useTimeLeft';
import { KIND_APPEARANCE } from '@/constants/icons';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  phraseOpened,
  recentPhrasesCleared,
  selectRecentPhrases,
  type RecentPhrase,
} from '@/store/recentPhrasesSlice';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

function RecentPhraseDetail({ phrase, expiresAt }: RecentPhrase): string {
  return `${phrase} · ${useTimeLeft(expiresAt).label}`;
}

function NoRecentPhrases(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-1 pt-3">
      <Card>
        <ListRow
          icon="history"
          color="muted"
          title={t('open.recentEmptyTitle')}
          subtitle={t('open.recentEmptyMessage')}
        />
      </Card>
      <TextButton label={t('open.browseDiscover')} onPress={() => router.navigate('/discover')} />
    </View>
  );
}

export function RecentPhrases(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const storedEntries = useAppSelector(selectRecentPhrases);
  // An entry past its expiry stays stored until the server confirms that it was not extended.
  const listLiveEntries = (): RecentPhrase[] =>
    storedEntries.filter(({ expiresAt }) => getRemainingMs(expiresAt) > 0);
  const entryCount = useClockValue(() => listLiveEntries().length);

  function reopenEntry(entry: RecentPhrase): void {
    router.push(`/items/${entry.itemId}`);
    dispatch(phraseOpened({ ...entry, openedAt: new Date().toISOString() }));
  }

  function clearEntries(): void {
    dispatch(recentPhrasesCleared());
    setIsConfirming(false);
    toast.showSuccess(t('open.cleared'));
  }

  if (entryCount === 0) return <NoRecentPhrases />;

  return (
    <View className="gap-1">
      <SectionLabel
        label={t('open.recentTitle')}
        trailing={<TextButton label={t('open.clear')} onPress={() => setIsConfirming(true)} />}
      />
      <DividedCard>
        {listLiveEntries().map((entry) => (
          <ListRow
            key={entry.itemId}
            {...KIND_APPEARANCE[entry.kind]}
            title={entry.title}
            subtitle={<RecentPhraseDetail {...entry} />}
            onPress={() => reopenEntry(entry)}
          />
        ))}
      </DividedCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('open.clearTitle')}
          message={t('open.clearMessage')}
          confirmLabel={t('open.clearConfirm')}
          onConfirm={clearEntries}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
