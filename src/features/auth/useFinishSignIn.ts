import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import type { Session } from '@/services/generated/schema';
import { navigateBack } from '@/utils/navigation';

/** Returns to the screen that asked for an account. Sign in and Sign up replace each other. */
export function useFinishSignIn(): (session: Session) => void {
  const { t } = useTranslation();
  const toast = useToast();

  return ({ user }) => {
    toast.showSuccess(t('auth.signedIn', { name: user.displayName }));
    navigateBack();
  };
}
