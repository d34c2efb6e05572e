import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { formatDuration } from '@/i18n/formatTime';
import { useLookupMutation } from '@/services/useItems';
import { playErrorHaptic } from '@/utils/haptics';
import { hasErrorCode } from '@/utils/requestError';
import { useCooldown } from '@/utils/useCooldown';

import { usePendingPhrase } from '../pendingPhrase';
import { createOpenSchema, type OpenFormValues } from '../schemas';

const DEFAULT_COOLDOWN_SEC = 60;

export function PhraseForm(): ReactElement {
  const { t } = useTranslation();
  const lookup = useLookupMutation();
  const { remainingSec, startCooldown } = useCooldown();
  const { control, handleSubmit, reset, setError, setValue } = useForm<OpenFormValues>({
    resolver: zodResolver(createOpenSchema(t)),
    defaultValues: { phrase: '' },
  });
  const isCoolingDown = remainingSec > 0;

  function handleLookupError(error: Error): void {
    playErrorHaptic();
    if (hasErrorCode(error, 'rate_limited')) {
      startCooldown(error.details.retryAfterSec ?? DEFAULT_COOLDOWN_SEC);
      lookup.reset();
    } else if (hasErrorCode(error, 'not_found', 'invalid_request')) {
      setError('phrase', { message: t('errors.not_found') });
      lookup.reset();
    }
  }

  function openItem({ phrase }: OpenFormValues): void {
    if (isCoolingDown) return;
    lookup.mutate(phrase, {
      onSuccess: (item) => {
        Keyboard.dismiss();
        router.push(`/items/${item.id}`);
        reset();
        lookup.reset();
      },
      onError: handleLookupError,
    });
  }

  const submitForm = (): void => void handleSubmit(openItem)();

  usePendingPhrase((phrase) => {
    setValue('phrase', phrase);
    submitForm();
  });

  return (
    <View className="gap-3.5">
      <FormTextField
        control={control}
        name="phrase"
        label={t('open.phraseLabel')}
        isLabelHidden
        placeholder={t('open.phrasePlaceholder')}
        {...VERBATIM_INPUT_PROPS}
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={lookup.isPending ? undefined : submitForm}
        className="min-h-[58px]"
        trailing={
          <IconButton
            icon="qr-code-scanner"
            color="accent"
            label={t('open.scan')}
            onPress={() => router.push('/scan')}
            className="mr-[3px] bg-accent/15"
          />
        }
      />
      {isCoolingDown && (
        <Banner
          icon="hourglass-top"
          color="warning"
          title={t('open.cooldownTitle')}
          message={t('open.cooldownMessage', { duration: formatDuration(t, remainingSec * 1000) })}
        />
      )}
      {lookup.error && <RequestErrorBanner error={lookup.error} onRetry={submitForm} />}
      <Button
        label={t('open.submit')}
        trailingIcon="arrow-forward"
        isLoading={lookup.isPending}
        isDisabled={isCoolingDown}
        onPress={submitForm}
      />
    </View>
  );
}
