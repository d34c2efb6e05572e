import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { useSignOut } from '@/services/useAuth';

export function SignOutSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    signOut(userId);
    toast.showSuccess(t('profile.signOut.done'));
  }

  return (
    <>
      <DividedCard>
        <ListRow
          icon="logout"
          color="muted"
          title={t('profile.signOut.action')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="delete-outline"
          color="danger"
          title={t('profile.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </DividedCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          message={t('profile.signOut.message')}
          confirmLabel={t('profile.signOut.action')}
          onConfirm={confirmSignOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
