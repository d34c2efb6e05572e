import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Tells an unverified user why they cannot publish, and leads to the code field. */
export function VerificationBanner({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      icon="mark-email-unread"
      color="warning"
      title={t('auth.banner.title')}
      message={email}
      action={{ label: t('auth.banner.action'), onPress: () => router.push('/verify') }}
    />
  );
}
