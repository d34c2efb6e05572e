import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import {
  useRemoveCommentMutation,
  useRemoveItemMutation,
  useSuspendUserMutation,
} from '@/services/useAdmin';

import { useDecisionFeedback } from '../useDecisionFeedback';

export interface Sanction {
  type: 'removeItem' | 'removeComment' | 'suspendUser';
  /** The id of the item, the comment or the user. */
  targetId: string;
  /** The item's title or the author's name. */
  subject: string;
}

interface SanctionSheetProps {
  sanction: Sanction;
  onClose: () => void;
}

export function SanctionSheet({
  sanction: { type, targetId, subject },
  onClose,
}: SanctionSheetProps): ReactElement {
  const { t } = useTranslation();
  const showOutcome = useDecisionFeedback();
  const mutations = {
    removeItem: useRemoveItemMutation(),
    removeComment: useRemoveCommentMutation(),
    suspendUser: useSuspendUserMutation(),
  };

  async function applySanction(): Promise<void> {
    const decision = mutations[type].mutateAsync(targetId);
    if (await showOutcome(decision, t(`admin.confirmation.${type}.success`))) onClose();
  }

  return (
    <ConfirmSheet
      title={t(`admin.confirmation.${type}.title`)}
      message={t(`admin.confirmation.${type}.message`, { subject })}
      confirmLabel={t(`admin.confirmation.${type}.confirm`)}
      isPending={mutations[type].isPending}
      onConfirm={applySanction}
      onClose={onClose}
    />
  );
}
