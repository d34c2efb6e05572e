import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { FormBody } from '@/components/FormBody';
import { FormTextField } from '@/components/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useUploadSummary } from '@/features/segments/uploads/useUploadSummary';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { LIMITS } from '@/services/generated/constants';
import { playErrorHaptic } from '@/utils/haptics';
import { hasErrorCode } from '@/utils/requestError';

import { AudienceFields } from './components/AudienceFields';
import { DraftGate, type DraftProps } from './components/DraftGate';
import { EarlierItemSheet } from './components/EarlierItemSheet';
import { LifetimeField } from './components/LifetimeField';
import { PhraseField } from './components/PhraseField';
import { PublishNotices } from './components/PublishNotices';
import { StepIndicator } from './components/StepIndicator';
import { useDetailsForm } from './useDetailsForm';
import { usePublishBlocker } from './usePublishBlocker';
import { usePublishFlow } from './usePublishFlow';

function isPhraseError(error: unknown): boolean {
  return hasErrorCode(error, 'phrase_taken', 'invalid_phrase');
}

function DraftDetails({ user, draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const [wasUntitled] = useState(draft.title === '');
  const { control, handleSubmit, setError } = useDetailsForm(user.id, draft);
  const uploads = useUploadSummary(draft.segments);
  const blocker = usePublishBlocker(user, draft, uploads);
  const { status, error, earlierItem, startPublish, cancel } = usePublishFlow(
    user.id,
    draft,
    uploads,
  );
  const isPublishing = status !== 'idle';

  useEffect(() => {
    if (!error) return;
    playErrorHaptic();
    if (isPhraseError(error)) setError('phrase', { message: getErrorMessage(t, error) });
  }, [error, setError, t]);

  const footer = (
    <ActionFooter note={status === 'reuploading' ? t('create.details.reuploading') : blocker}>
      <Button
        label={t(isPublishing ? 'create.details.publishing' : 'create.details.publish')}
        isDisabled={!isPublishing && blocker !== ''}
        isLoading={isPublishing}
        onPress={() => void handleSubmit(() => startPublish())()}
      />
    </ActionFooter>
  );

  return (
    <Screen>
      <NavigationBar
        title={t(`create.newItem.${draft.kind}`)}
        onBack={status === 'sending' ? null : undefined}
      />
      <StepIndicator step={3} />
      <FormBody error={error} isLocked={isPublishing} footer={footer}>
        <Text role="heading" variant="title">
          {t('create.details.heading')}
        </Text>
        <PublishNotices user={user} uploads={uploads} error={isPhraseError(error) ? null : error} />
        <FormTextField
          control={control}
          name="title"
          label={t('create.details.titleLabel')}
          placeholder={t(`create.details.titlePlaceholder.${draft.kind}`)}
          characterLimit={LIMITS.titleMaxLength}
          autoFocus={wasUntitled}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <PhraseField control={control} />
        <LifetimeField control={control} />
        <AudienceFields control={control} kind={draft.kind} />
      </FormBody>
      {earlierItem && (
        <EarlierItemSheet
          earlierItem={earlierItem}
          draftPhrase={draft.phrase}
          onPublish={startPublish}
          onClose={cancel}
        />
      )}
    </Screen>
  );
}

export function DraftDetailsScreen(): ReactElement {
  return <DraftGate component={DraftDetails} />;
}
