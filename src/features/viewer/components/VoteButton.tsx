import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { useToast } from '@/components/Toast';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { Item } from '@/services/generated/schema';
import { useVoteMutation } from '@/services/useInteractions';
import { playSelectionHaptic } from '@/utils/haptics';

import { useAccountStep } from '../useAccountStep';
import { InteractionPill } from './InteractionPill';

export function VoteButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const accountStep = useAccountStep();
  const isFocused = useIsFocused();
  const vote = useVoteMutation(item.id);
  const scale = useSharedValue(1);
  const isVoteDeferredRef = useRef(false);
  // A pending vote is laid over the cached state, so a failure rolls back by itself.
  const hasVoted = vote.isPending ? vote.variables : item.hasVoted;
  const voteCount = item.voteCount + Number(hasVoted) - Number(item.hasVoted);

  function sendVote(isUpvoted: boolean): void {
    playSelectionHaptic();
    if (isUpvoted) scale.set(withSequence(withTiming(1.12, { duration: 90 }), withTiming(1)));
    vote.mutate(isUpvoted, { onError: (error) => toast.showError(getErrorMessage(t, error)) });
  }

  function handlePress(): void {
    if (accountStep) {
      isVoteDeferredRef.current = true;
      router.push(accountStep);
    } else {
      sendVote(!hasVoted);
    }
  }

  const sendDeferredVote = useEffectEvent(() => {
    if (isVoteDeferredRef.current && !accountStep) sendVote(true);
    isVoteDeferredRef.current = false;
  });

  useEffect(() => {
    if (isFocused) sendDeferredVote();
  }, [isFocused]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <InteractionPill
        role="switch"
        aria-label={t('interaction.upvote', { count: voteCount })}
        aria-checked={hasVoted}
        icon="arrow-upward"
        label={String(voteCount)}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
