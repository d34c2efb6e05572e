import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { LIMITS } from '@/services/generated/constants';
import { useUpdateMeMutation } from '@/services/useMe';

import { createProfileSchema } from '../schemas';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const updateMe = useUpdateMeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess: () => {
        toast.showSuccess(t('profile.nameSaved'));
        onClose();
      },
    }),
  );

  return (
    <Sheet title={t('profile.editName')} onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('profile.nameHint')}
        characterLimit={LIMITS.displayNameMaxLength}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      {updateMe.error && <RequestErrorBanner error={updateMe.error} />}
      <Button label={t('common.save')} isLoading={updateMe.isPending} onPress={submitForm} />
    </Sheet>
  );
}
