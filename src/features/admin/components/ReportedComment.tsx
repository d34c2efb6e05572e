import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine } from '@/components/AuthorLine';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TimeAgo } from '@/components/TimeAgo';
import type { Comment } from '@/services/generated/schema';

import type { Sanction } from './SanctionSheet';

interface ReportedCommentProps {
  comment: Comment;
  onSanction: (sanction: Sanction) => void;
}

export function ReportedComment({
  comment: { id, text, author, createdAt },
  onSanction,
}: ReportedCommentProps): ReactElement {
  const { t } = useTranslation();
  const subject = author.displayName;

  return (
    <View className="gap-1.5 rounded-2xl bg-control px-3.5 pt-3">
      <AuthorLine author={author} detail={<TimeAgo timestamp={createdAt} />} />
      <Text selectable variant="row">
        {text}
      </Text>
      <View className="flex-row flex-wrap gap-x-5">
        <TextButton
          color="danger"
          label={t('admin.removeComment')}
          onPress={() => onSanction({ type: 'removeComment', targetId: id, subject })}
        />
        <TextButton
          color="danger"
          label={t('admin.suspendCommenter')}
          onPress={() => onSanction({ type: 'suspendUser', targetId: author.id, subject })}
        />
      </View>
    </View>
  );
}
