import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { formatDuration } from '@/i18n/formatTime';
import { useVerifyPhraseMutation } from '@/services/usePhraseVerification';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { hasErrorCode } from '@/utils/requestError';
import { useCooldown } from '@/utils/useCooldown';

import { createPhraseSchema } from '../schemas';

interface PhraseFormProps {
  itemId: string;
  title: string;
  phraseHint?: string | null;
}

/** Asks the owner for a phrase that only another phone knows. */
export function PhraseForm({ itemId, title, phraseHint }: PhraseFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: verifyPhrase, error, isPending } = useVerifyPhraseMutation(itemId);
  const { remainingSec, startCooldown } = useCooldown();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createPhraseSchema(t)),
    defaultValues: { phrase: '' },
  });
  const cooldownNote =
    remainingSec > 0
      ? t('errors.rate_limited', { retryAfter: formatDuration(t, remainingSec * 1000) })
      : undefined;

  function handleFailure(failure: unknown): void {
    playErrorHaptic();
    if (hasErrorCode(failure, 'rate_limited')) startCooldown(failure.details.retryAfterSec ?? 0);
    if (hasErrorCode(failure, 'not_found')) {
      setError('phrase', { message: t('share.verify.mismatch') });
    }
  }

  const submitForm = handleSubmit(({ phrase }) =>
    verifyPhrase(phrase).then(playSuccessHaptic, handleFailure),
  );

  return (
    <>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {t('share.verify.title')}
        </Text>
        <FormTextField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="phrase"
          label={t('share.verify.label')}
          labelAction={
            phraseHint && (
              <Text variant="detailStrong" color="muted" className="shrink">
                {t('share.verify.hint', { hint: phraseHint })}
              </Text>
            )
          }
          placeholder={phraseHint ? `${phraseHint}…` : undefined}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {error && !hasErrorCode(error, 'not_found', 'rate_limited') && (
          <RequestErrorBanner error={error} onRetry={submitForm} />
        )}
        <Text variant="row" color="muted">
          {t('share.verify.message', { title })}
        </Text>
      </ScreenScrollView>
      <ActionFooter note={cooldownNote}>
        <Button
          label={t('share.verify.submit')}
          isLoading={isPending}
          isDisabled={remainingSec > 0}
          onPress={submitForm}
        />
      </ActionFooter>
    </>
  );
}
