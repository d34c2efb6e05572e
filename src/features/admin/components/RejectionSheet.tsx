import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { LIMITS } from '@/services/generated/constants';
import type { Item } from '@/services/generated/schema';
import { useReviewListingMutation } from '@/services/useAdmin';

import { createRejectionSchema, type RejectionForm } from '../schemas';
import { useDecisionFeedback } from '../useDecisionFeedback';

interface RejectionSheetProps {
  item: Item;
  onClose: () => void;
}

export function RejectionSheet({ item, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const review = useReviewListingMutation();
  const showOutcome = useDecisionFeedback();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRejectionSchema(t)),
    defaultValues: { note: '' },
  });

  async function rejectListing({ note }: RejectionForm): Promise<void> {
    const decision = review.mutateAsync({ itemId: item.id, state: 'rejected', note });
    if (await showOutcome(decision, t('admin.rejected'))) onClose();
  }

  return (
    <Sheet title={t('admin.rejectTitle')} onClose={onClose}>
      <Text variant="row" color="muted">
        {t('admin.rejectMessage', { title: item.title })}
      </Text>
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t('admin.noteLabel')}
        placeholder={t('admin.notePlaceholder')}
        characterLimit={LIMITS.reviewNoteMaxLength}
        className="max-h-40 min-h-24"
      />
      <Button
        variant="danger"
        label={t('admin.reject')}
        isLoading={review.isPending}
        onPress={handleSubmit(rejectListing)}
      />
    </Sheet>
  );
}
