import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Sheet } from '@/components/Sheet';
import type { Comment, Item } from '@/services/generated/schema';
import { useCommentsQuery } from '@/services/useInteractions';
import { selectBlockedAuthors } from '@/store/blockedAuthorsSlice';
import { useAppSelector } from '@/store/hooks';

import { CommentActions } from './CommentActions';
import { CommentComposer } from './CommentComposer';
import { CommentRow, CommentSkeleton } from './CommentRow';

const styles = StyleSheet.create({ list: { paddingHorizontal: 0, paddingBottom: 8 } });

export function CommentsSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useCommentsQuery(item.id);
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  const [selectedComment, setSelectedComment] = useState<Comment | null>(null);
  const [sentCount, setSentCount] = useState(0);

  const emptyState = (
    <EmptyState
      icon="chat-bubble-outline"
      title={t('interaction.commentsEmptyTitle')}
      message={t('interaction.commentsEmptyMessage')}
    />
  );

  return (
    <>
      <Sheet isFullHeight title={t('interaction.commentsTitle')} onClose={onClose}>
        <View className="-mr-2.5 flex-1">
          <PagedList
            // Returns to the top, where the comment just sent is.
            key={sentCount}
            query={query}
            isRowVisible={({ author }) => !blockedAuthors[author.id]}
            skeleton={<CommentSkeleton />}
            emptyState={emptyState}
            contentContainerStyle={styles.list}
            keyExtractor={({ id }) => id}
            renderItem={({ item: comment }) => (
              <CommentRow
                comment={comment}
                isByCreator={comment.author.id === item.author.id}
                onOpenActions={() => setSelectedComment(comment)}
              />
            )}
          />
        </View>
        <CommentComposer itemId={item.id} onSent={() => setSentCount((count) => count + 1)} />
      </Sheet>
      {selectedComment && (
        <CommentActions
          item={item}
          comment={selectedComment}
          onClose={() => setSelectedComment(null)}
        />
      )}
    </>
  );
}
