import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToast } from '@/components/Toast';
import type { Author } from '@/services/generated/schema';
import { authorBlocked } from '@/store/blockedAuthorsSlice';
import { useAppDispatch } from '@/store/hooks';

interface BlockAuthorSheetProps {
  author: Author;
  onClose: () => void;
}

export function BlockAuthorSheet({ author, onClose }: BlockAuthorSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();

  function blockAuthor(): void {
    dispatch(authorBlocked(author));
    toast.showSuccess(t('interaction.blocked'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('interaction.blockTitle', { name: author.displayName })}
      message={t('interaction.blockMessage')}
      confirmLabel={t('interaction.blockConfirm')}
      onConfirm={blockAuthor}
      onClose={onClose}
    />
  );
}
