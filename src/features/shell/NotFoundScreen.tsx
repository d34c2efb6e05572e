import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { navigateHome } from '@/utils/navigation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="link-off"
          title={t('shell.notFoundTitle')}
          message={t('shell.notFoundMessage')}
        >
          <Button label={t('shell.goHome')} onPress={navigateHome} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
