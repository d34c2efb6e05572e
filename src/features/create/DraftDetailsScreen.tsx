import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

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
import type { Item } from '@/services/generated/schema';
import { usePublishDraftMutation } from '@/services/usePublishing';
import { toSegmentInputs } from '@/store/editableSegment';
import { useAppSelector } from '@/store/hooks';
import { selectMediaIdsByPath } from '@/store/uploadedMediaSlice';
import { playErrorHaptic } from '@/utils/haptics';
import { hasErrorCode } from '@/utils/requestError';

import { AudienceFields } from './components/AudienceFields';
import { DraftGate, type DraftProps } from './components/DraftGate';
import { LifetimeField } from './components/LifetimeField';
import { PhraseField } from './components/PhraseField';
import { PublishNotices } from './components/PublishNotices';
import { StepIndicator } from './components/StepIndicator';
import { createPublishRequest } from './createPublishRequest';
import { useDetailsForm } from './useDetailsForm';
import { usePublishBlocker } from './usePublishBlocker';

function showShareScreen({ id }: Item): void {
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/items/[id]/share', params: { id, published: '1' } });
}

function isPhraseError(error: unknown): boolean {
  return hasErrorCode(error, 'phrase_taken', 'invalid_phrase');
}

function DraftDetails({ user, draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const [wasUntitled] = useState(draft.title === '');
  const { control, handleSubmit, setError } = useDetailsForm(user.id, draft);
  const mediaIds = useAppSelector(selectMediaIdsByPath);
  const uploads = useUploadSummary(draft.segments);
  const blocker = usePublishBlocker(user, draft, uploads);
  const { mutate: publish, error, isPending } = usePublishDraftMutation(user.id, showShareScreen);

  useEffect(() => {
    if (!error) return;
    playErrorHaptic();
    if (isPhraseError(error)) setError('phrase', { message: getErrorMessage(t, error) });
  }, [error, setError, t]);

  function publishDraft(): void {
    const segments = toSegmentInputs(draft.segments, mediaIds);
    if (!segments) return;
    Keyboard.dismiss();
    publish(createPublishRequest(draft, segments));
  }

  const footer = (
    <ActionFooter note={blocker}>
      <Button
        label={t('create.details.publish')}
        isDisabled={blocker !== ''}
        isLoading={isPending}
        onPress={() => void handleSubmit(publishDraft)()}
      />
    </ActionFooter>
  );

  return (
    <Screen>
      <NavigationBar title={t(`create.newItem.${draft.kind}`)} />
      <StepIndicator step={3} />
      <FormBody error={error} isLocked={isPending} footer={footer}>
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
          returnKeyType="done"
        />
        <PhraseField control={control} />
        <LifetimeField control={control} />
        <AudienceFields control={control} kind={draft.kind} />
      </FormBody>
    </Screen>
  );
}

export function DraftDetailsScreen(): ReactElement {
  return <DraftGate component={DraftDetails} />;
}
