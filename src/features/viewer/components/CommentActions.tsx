import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import type { Comment, Item } from '@/services/generated/schema';
import { useDeleteCommentMutation } from '@/services/useInteractions';
import { useCurrentUser } from '@/store/hooks';

import { BlockAuthorSheet } from './BlockAuthorSheet';
import { ReportSheet } from './ReportSheet';

interface CommentActionsProps {
  item: Item;
  comment: Comment;
  onClose: () => void;
}

function DeleteCommentSheet({ item, comment, onClose }: CommentActionsProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const deletion = useDeleteCommentMutation(item.id);

  function finishDeletion(): void {
    toast.showSuccess(t('interaction.commentDeleted'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('interaction.deleteCommentTitle')}
      message={t('interaction.deleteCommentMessage')}
      confirmLabel={t('common.delete')}
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(comment.id, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}

/** A comment's menu, and the sheet of the action chosen from it. */
export function CommentActions(props: CommentActionsProps): ReactElement {
  const { item, comment, onClose } = props;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [action, setAction] = useState<'report' | 'block' | 'delete' | null>(null);
  const name = comment.author.displayName;
  const isOwnComment = user?.id === comment.author.id;
  const canDelete = isOwnComment || user?.id === item.author.id || user?.role === 'admin';

  if (action === 'delete') return <DeleteCommentSheet {...props} />;
  if (action === 'block') return <BlockAuthorSheet author={comment.author} onClose={onClose} />;
  if (action === 'report') {
    return <ReportSheet itemId={item.id} commentId={comment.id} onClose={onClose} />;
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="row" color="muted" numberOfLines={3}>
        {comment.text}
      </Text>
      <DividedCard>
        {!isOwnComment && (
          <ListRow
            icon="outlined-flag"
            title={t('interaction.reportComment')}
            onPress={() => setAction('report')}
          />
        )}
        {!isOwnComment && (
          <ListRow
            icon="block"
            title={t('interaction.block', { name })}
            onPress={() => setAction('block')}
          />
        )}
        {canDelete && (
          <ListRow
            icon="delete-outline"
            color="danger"
            title={t('interaction.deleteComment')}
            onPress={() => setAction('delete')}
          />
        )}
      </DividedCard>
    </Sheet>
  );
}
