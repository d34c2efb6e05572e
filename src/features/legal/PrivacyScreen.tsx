import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  { name: 'access', icon: 'visibility' },
  { name: 'account', icon: 'account-circle' },
  { name: 'content', icon: 'layers' },
  { name: 'deletion', icon: 'schedule' },
  { name: 'phone', icon: 'smartphone' },
  { name: 'abuse', icon: 'shield' },
  { name: 'services', icon: 'public' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LegalDocument
      title={t('legal.privacy.title')}
      summary={t('legal.privacy.summary')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`legal.privacy.${name}.title`),
        body: t(`legal.privacy.${name}.body`),
      }))}
    />
  );
}
