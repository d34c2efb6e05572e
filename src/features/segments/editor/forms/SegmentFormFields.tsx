import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import { LIMITS } from '@/services/generated/constants';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { segmentFormChanged, selectSegmentForm, type SegmentForm } from '@/store/segmentFormsSlice';

import { parseSegmentForm, type TypedSegment } from './segmentForm';
import { TableFields } from './TableFields';
import { TextFields } from './TextFields';
import { YoutubeFields } from './YoutubeFields';

interface SegmentFormFieldsProps {
  editorId: string;
  onSubmit: (segment: TypedSegment) => void;
}

/** The only subscriber to the open form's content, so a keystroke re-renders nothing else. */
export function SegmentFormFields({
  editorId,
  onSubmit,
}: SegmentFormFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useAppSelector((state) => selectSegmentForm(state, editorId));
  if (!form) return null;

  const result = parseSegmentForm(form);
  const problem = 'problem' in result ? result.problem : null;
  const error =
    problem && problem !== 'empty'
      ? t(`segmentEditor.problem.${problem}`, { limits: LIMITS })
      : undefined;

  function changeForm(changedForm: SegmentForm): void {
    dispatch(segmentFormChanged({ editorId, form: changedForm }));
  }

  function submitForm(): void {
    if ('segment' in result) onSubmit(result.segment);
  }

  return (
    <>
      {form.type === 'text' && (
        <TextFields text={form.text} onChange={(text) => changeForm({ ...form, text })} />
      )}
      {form.type === 'table' && (
        <TableFields rows={form.rows} onChange={(rows) => changeForm({ ...form, rows })} />
      )}
      {form.type === 'youtube' ? (
        <YoutubeFields
          url={form.url}
          error={error}
          onChange={(url) => changeForm({ ...form, url })}
          onSubmit={submitForm}
        />
      ) : (
        error && <InlineMessage color="danger" message={error} />
      )}
      {problem === 'empty' && (
        <Text variant="detail" color="muted" className="text-center">
          {t(`segmentEditor.${form.type}.empty`)}
        </Text>
      )}
      <Button label={t('common.done')} isDisabled={problem !== null} onPress={submitForm} />
    </>
  );
}
