import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode } from '@/utils/requestError';

/** Shows the outcome of a decision as a toast. Resolves to false when trying again could help. */
export function useDecisionFeedback(): (
  decision: Promise<unknown>,
  successMessage: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();

  return async (decision, successMessage) => {
    try {
      await decision;
      toast.showSuccess(successMessage);
      return true;
    } catch (error) {
      toast.showError(getErrorMessage(t, error));
      return hasErrorCode(error, 'already_reviewed', 'not_found');
    }
  };
}
