import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';

import { ShareContent } from './components/ShareContent';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: itemId, published } = useLocalSearchParams<{ id: string; published?: string }>();
  const isJustPublished = published === '1';

  return (
    <Screen>
      {isJustPublished ? (
        <NavigationBar
          onBack={null}
          actions={
            <TextButton
              label={t('common.done')}
              onPress={() => router.dismissTo('/my-items')}
              className="px-3"
            />
          }
        />
      ) : (
        <NavigationBar title={t('share.title')} />
      )}
      <ShareContent itemId={itemId} isJustPublished={isJustPublished} />
    </Screen>
  );
}
