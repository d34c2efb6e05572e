import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  { name: 'service', icon: 'key' },
  { name: 'account', icon: 'account-circle' },
  { name: 'content', icon: 'layers' },
  { name: 'rules', icon: 'block' },
  { name: 'moderation', icon: 'flag' },
  { name: 'ending', icon: 'logout' },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LegalDocument
      title={t('legal.terms.title')}
      summary={t('legal.terms.summary')}
      sections={SECTIONS.map(({ name, icon }) => ({
        icon,
        title: t(`legal.terms.${name}.title`),
        body: t(`legal.terms.${name}.body`),
      }))}
    />
  );
}
