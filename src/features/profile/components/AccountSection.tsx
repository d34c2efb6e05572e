import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { User } from '@/services/generated/schema';

import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsSection } from './SettingsSection';

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SettingsSection label={t('profile.account')}>
        {user.role === 'admin' && (
          <ListRow
            icon="shield"
            color="board"
            title={t('profile.adminReview')}
            onPress={() => router.push('/admin')}
          />
        )}
        <ListRow icon="edit" title={t('profile.editName')} onPress={() => setIsEditingName(true)} />
        {user.hasPassword && (
          <ListRow
            icon="lock-outline"
            title={t('auth.change.title')}
            onPress={() => router.push('/settings/password')}
          />
        )}
      </SettingsSection>
      {isEditingName && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
