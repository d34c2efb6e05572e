import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { RadioCard } from '@/components/RadioCard';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { KIND_APPEARANCE } from '@/constants/icons';
import type { ItemKind } from '@/services/generated/schema';
import { draftChanged, draftDeleted } from '@/store/draftsSlice';
import { useAppDispatch } from '@/store/hooks';

import type { DraftProps } from './DraftGate';

const KINDS: ItemKind[] = ['post', 'board'];

/** Step 1 when a draft exists: continue it, change its kind, or discard it. */
export function DraftResume({ user, draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardDraft(): void {
    dispatch(draftDeleted(user.id));
    showSuccess(t('create.resume.discarded'));
  }

  return (
    <>
      <Text role="heading" variant="title">
        {t('create.resume.heading')}
      </Text>
      <Card className="gap-1.5 px-[18px] pb-2 pt-[18px]">
        <View className="flex-row items-center gap-3.5 pb-3">
          <IconTile {...KIND_APPEARANCE[draft.kind]} size={56} />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {draft.title.trim() || t(`create.untitled.${draft.kind}`)}
            </Text>
            <Text variant="detail" color="muted">
              {/* An open form or a running import is the draft's first part. */}
              {t('create.resume.summary', { count: Math.max(1, draft.segments.length) })}
            </Text>
          </View>
        </View>
        <Button
          label={t('create.resume.continue')}
          trailingIcon="arrow-forward"
          onPress={() => router.navigate('/draft/content')}
        />
        <TextButton
          color="danger"
          label={t('create.resume.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Card>
      <View role="radiogroup" aria-label={t('create.resume.kindLabel')} className="gap-2">
        <SectionLabel label={t('create.resume.kindLabel')} />
        {KINDS.map((kind) => (
          <RadioCard
            key={kind}
            title={t(`common.kind.${kind}`)}
            subtitle={t(`create.kind.${kind}`)}
            isSelected={kind === draft.kind}
            onPress={() => dispatch(draftChanged({ userId: user.id, changes: { kind } }))}
          />
        ))}
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('create.resume.discardTitle')}
          message={t(
            draft.publishAttempt
              ? 'create.resume.discardUnconfirmedMessage'
              : 'create.resume.discardMessage',
          )}
          confirmLabel={t('create.resume.discardConfirm')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
