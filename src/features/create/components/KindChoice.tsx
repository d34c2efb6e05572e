import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/useLanguage';
import type { ItemKind } from '@/services/generated/schema';
import { draftStarted } from '@/store/draftsSlice';
import { useAppDispatch } from '@/store/hooks';
import { suggestPhrase } from '@/utils/phraseSuggestion';

import { KindCard } from './KindCard';

export function KindChoice({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();

  function startDraft(kind: ItemKind): void {
    dispatch(draftStarted({ userId, kind, phrase: suggestPhrase(language) }));
    router.navigate('/draft/content');
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('create.kind.heading')}
      </Text>
      <KindCard kind="post" onPress={() => startDraft('post')} />
      <KindCard kind="board" onPress={() => startDraft('board')} />
    </>
  );
}
