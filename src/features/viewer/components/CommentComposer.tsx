import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { CharacterCounter } from '@/components/CharacterCounter';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { useTheme } from '@/components/Theme';
import { useToast } from '@/components/Toast';
import { LIMITS } from '@/services/generated/constants';
import { useCreateCommentMutation } from '@/services/useInteractions';
import { playErrorHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/text';

import { createCommentSchema, type CommentFormValues } from '../schemas';
import { useAccountStep } from '../useAccountStep';
import { useUnsentText } from '../useUnsentText';

// The counter appears only near the limit.
const COUNTER_MIN_LENGTH = LIMITS.commentMaxLength * 0.8;

interface CommentComposerProps {
  itemId: string;
  onSent: () => void;
}

export function CommentComposer({ itemId, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const accountStep = useAccountStep();
  const creation = useCreateCommentMutation(itemId);
  const [unsentText, setUnsentText] = useUnsentText({ itemId, fieldId: 'comment' });
  const { control, getValues, handleSubmit, reset } = useForm<CommentFormValues>({
    resolver: zodResolver(createCommentSchema(t)),
    defaultValues: { text: unsentText },
  });

  function sendComment({ text }: CommentFormValues): void {
    const isRetry = creation.isError && creation.variables.text === text;
    const newComment = isRetry ? creation.variables : { text, idempotencyKey: randomUUID() };

    // A promise, so that the sent text is cleared even when the sheet has closed meanwhile.
    creation.mutateAsync(newComment).then(() => {
      const typedSinceSending = getValues('text').trim().replace(text, '').trimStart();
      reset({ text: typedSinceSending });
      setUnsentText(typedSinceSending);
      toast.showSuccess(t('interaction.commentSent'));
      onSent();
    }, playErrorHaptic);
  }

  if (accountStep) {
    const labelKey = accountStep === '/verify' ? 'verifyToComment' : 'signInToComment';
    return <Button label={t(`interaction.${labelKey}`)} onPress={() => router.push(accountStep)} />;
  }

  const sendButton = creation.isPending ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={{ width: 44 }}
    />
  ) : (
    <IconButton
      icon="arrow-upward"
      color="onFill"
      label={t('interaction.sendComment')}
      onPress={handleSubmit(sendComment)}
      className="bg-accentFill"
    />
  );

  return (
    <View className="gap-2">
      {creation.error && (
        <RequestErrorBanner error={creation.error} onRetry={() => handleSubmit(sendComment)()} />
      )}
      {countCharacters(unsentText) >= COUNTER_MIN_LENGTH && (
        <View className="items-end">
          <CharacterCounter text={unsentText} limit={LIMITS.commentMaxLength} />
        </View>
      )}
      <FormTextField
        control={control}
        name="text"
        label={t('interaction.commentLabel')}
        isLabelHidden
        placeholder={t('interaction.commentPlaceholder')}
        multiline
        className="max-h-[132px] min-h-[50px]"
        trailing={sendButton}
        onChangeText={setUnsentText}
      />
    </View>
  );
}
