import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineMessage } from '@/components/InlineMessage';
import { RadioCard } from '@/components/RadioCard';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { LIMITS } from '@/services/generated/constants';
import { useReportMutation } from '@/services/useInteractions';

import { createReportSchema, REPORT_REASONS, type ReportFormValues } from '../schemas';
import { useUnsentText } from '../useUnsentText';

interface ReportSheetProps {
  itemId: string;
  /** Reports this comment instead of the item. */
  commentId?: string;
  onClose: () => void;
}

function ReportForm({ itemId, commentId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const report = useReportMutation();
  const [unsentText, setUnsentText] = useUnsentText({ itemId, fieldId: commentId ?? 'report' });
  const { control, handleSubmit } = useForm<ReportFormValues>({
    resolver: zodResolver(createReportSchema(t)),
    defaultValues: { text: unsentText },
  });
  const { field: reasonField, fieldState } = useController({ control, name: 'reason' });

  function finishReport(): void {
    setUnsentText('');
    toast.showSuccess(t('interaction.reportSent'));
    onClose();
  }

  function sendReport({ reason, text }: ReportFormValues): void {
    const request = { itemId, commentId, reason, text: text || undefined };
    report.mutate(request, { onSuccess: finishReport });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('interaction.reasonLabel')} className="gap-2">
        {REPORT_REASONS.map((reason) => (
          <RadioCard
            key={reason}
            title={t(`common.reportReason.${reason}`)}
            subtitle={t(`interaction.reasonDetail.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      {fieldState.error?.message && (
        <InlineMessage color="danger" message={fieldState.error.message} />
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('interaction.reportTextLabel')}
        placeholder={t('interaction.reportTextPlaceholder')}
        characterLimit={LIMITS.reportTextMaxLength}
        multiline
        className="max-h-[120px] min-h-[50px]"
        onChangeText={setUnsentText}
      />
      {report.error && <RequestErrorBanner error={report.error} />}
      <Button
        label={t('interaction.sendReport')}
        isLoading={report.isPending}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );
}

export function ReportSheet(props: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.commentId ? 'interaction.reportComment' : 'interaction.reportItemTitle');

  return (
    <Sheet title={title} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
