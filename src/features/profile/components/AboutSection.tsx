import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '@/components/ContactRow';
import { ListRow } from '@/components/ListRow';
import { useDependencies } from '@/platform/DependenciesContext';

import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { config } = useDependencies();

  return (
    <SettingsSection label={t('profile.about')}>
      <ListRow
        icon="privacy-tip"
        title={t('legal.privacy.title')}
        subtitle={t('profile.privacyHint')}
        onPress={() => router.push('/legal/privacy')}
      />
      <ListRow
        icon="description"
        title={t('legal.terms.title')}
        subtitle={t('profile.termsHint')}
        onPress={() => router.push('/legal/terms')}
      />
      <ContactRow email={config.contactEmail} />
    </SettingsSection>
  );
}
