import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { ListRow } from '@/components/ListRow';
import { SignInRequiredScreen } from '@/components/SignInRequiredScreen';
import { TextField, VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { useToast } from '@/components/Toast';
import { useDeleteAccountMutation } from '@/services/useMe';
import { useCurrentUser } from '@/store/hooks';
import { navigateHome } from '@/utils/navigation';

import { DELETION_KEYWORD, isDeletionConfirmed } from './schemas';

const CONSEQUENCES = [
  { name: 'items', icon: 'layers' },
  { name: 'profile', icon: 'account-circle' },
  { name: 'phone', icon: 'smartphone' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const currentUser = useCurrentUser();
  const deleteAccount = useDeleteAccountMutation();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = isDeletionConfirmed(confirmation);
  // The deleted account stays on screen while this screen slides away.
  const user = currentUser ?? (deleteAccount.isError ? undefined : deleteAccount.variables);

  function finishDeletion(): void {
    toast.showSuccess(t('profile.deletion.done'));
    navigateHome();
  }

  if (!user) return <SignInRequiredScreen />;

  return (
    <FormScreen
      title={t('profile.deletion.title')}
      message={t('profile.deletion.message', { email: user.email })}
      error={deleteAccount.error}
      footerNote={
        isConfirmed ? undefined : t('profile.deletion.note', { keyword: DELETION_KEYWORD })
      }
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          isDisabled={!isConfirmed}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate(user, { onSuccess: finishDeletion })}
        />
      }
    >
      <DividedCard>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            color="muted"
            title={t(`profile.deletion.${name}.title`)}
            subtitle={t(`profile.deletion.${name}.detail`)}
          />
        ))}
      </DividedCard>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('profile.deletion.label', { keyword: DELETION_KEYWORD })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
