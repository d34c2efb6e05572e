import { differenceInHours } from 'date-fns/differenceInHours';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { RadioCard } from '@/components/RadioCard';
import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { formatDateTime, formatPresetHours } from '@/i18n/formatTime';
import { LIMITS } from '@/services/generated/constants';
import type { ExtendBoardRequest, Item } from '@/services/generated/schema';
import { useExtendBoardMutation } from '@/services/useBoards';
import { BOARD_MAX_LIFETIME_DAYS, canExtendBoard, previewExtension } from '@/utils/boardLifetime';

const DEFAULT_EXTENSION_HOURS = 72;

interface ExtendSheetProps {
  board: Item;
  onClose: () => void;
}

export function ExtendSheet({ board, onClose }: ExtendSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate: extendBoard, isPending, error } = useExtendBoardMutation(board);
  const [selectedHours, setSelectedHours] =
    useState<ExtendBoardRequest['hours']>(DEFAULT_EXTENSION_HOURS);
  const usedDays = differenceInHours(board.expiresAt, board.originalCreatedAt) / 24;
  const usageLabel = t('boardEditor.extend.daysUsed', {
    count: Math.floor(usedDays),
    max: BOARD_MAX_LIFETIME_DAYS,
  });

  function describeExtension(hours: number): string {
    const { expiresAt, isCapped } = previewExtension(board, hours);
    const time = formatDateTime(i18n, expiresAt, 'short');
    return isCapped
      ? t('boardEditor.extend.capped', { time, max: BOARD_MAX_LIFETIME_DAYS })
      : t('boardEditor.extend.until', { time });
  }

  function handleSuccess({ expiresAt }: Item): void {
    showSuccess(
      t('boardEditor.extend.success', { time: formatDateTime(i18n, expiresAt, 'short') }),
    );
    onClose();
  }

  return (
    <Sheet title={t('boardEditor.extend.title')} onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <View aria-hidden className="min-w-[30%] flex-1">
          <ProgressBar
            fraction={usedDays / BOARD_MAX_LIFETIME_DAYS}
            label={usageLabel}
            color="board"
          />
        </View>
        <Text variant="detail" color="muted" className="shrink">
          {usageLabel}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('boardEditor.extend.optionsLabel')} className="gap-2.5">
        {LIMITS.extensionHours.map((hours) => (
          <RadioCard
            key={hours}
            title={t('boardEditor.extend.option', { duration: formatPresetHours(t, hours) })}
            subtitle={describeExtension(hours)}
            isSelected={hours === selectedHours}
            onPress={() => setSelectedHours(hours)}
          />
        ))}
      </View>
      {error && <RequestErrorBanner error={error} />}
      <Button
        label={t('boardEditor.extend.action')}
        isLoading={isPending}
        isDisabled={!canExtendBoard(board)}
        onPress={() => extendBoard(selectedHours, { onSuccess: handleSuccess })}
      />
    </Sheet>
  );
}
