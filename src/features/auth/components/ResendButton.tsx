import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineMessage } from '@/components/InlineMessage';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { LIMITS } from '@/services/generated/constants';
import { useCooldown } from '@/utils/useCooldown';

import { getResendCooldownSec } from '../resendCooldown';

interface ResendButtonProps {
  /** Whether a code was sent just before this button appeared. */
  isInitiallyCoolingDown: boolean;
  isPending: boolean;
  error: unknown;
  sendCode: (callbacks: { onSuccess: () => void; onError: (error: unknown) => void }) => void;
}

/** Holds the countdown itself, so that a tick re-renders nothing else of the form. */
export function ResendButton({
  isInitiallyCoolingDown,
  isPending,
  error,
  sendCode,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { remainingSec, startCooldown } = useCooldown();

  useEffect(() => {
    if (isInitiallyCoolingDown) startCooldown(LIMITS.resendCooldownSec);
  }, [isInitiallyCoolingDown, startCooldown]);

  function resendCode(): void {
    sendCode({
      onSuccess: () => {
        startCooldown(LIMITS.resendCooldownSec);
        toast.showSuccess(t('auth.codeSent'));
      },
      onError: (failure) => startCooldown(getResendCooldownSec(failure)),
    });
  }

  return (
    <>
      <TextButton
        icon="refresh"
        label={remainingSec > 0 ? t('auth.resendIn', { remainingSec }) : t('auth.resend')}
        isDisabled={remainingSec > 0 || isPending}
        className="-my-1.5 self-center px-3"
        onPress={resendCode}
      />
      {error && getResendCooldownSec(error) === 0 ? (
        <InlineMessage color="danger" message={getErrorMessage(t, error)} />
      ) : null}
    </>
  );
}
