import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/Theme';
import { LIMITS } from '@/services/generated/constants';
import type { SegmentType } from '@/store/editableSegment';

import { SEGMENT_APPEARANCE } from './segmentAppearance';

const TYPES: SegmentType[] = ['text', 'table', 'photo', 'video', 'youtube', 'pdf'];
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface AddSegmentGridProps {
  isFull: boolean;
  /** The type whose files are being picked and prepared. */
  busyType: SegmentType | null;
  onAdd: (type: SegmentType) => void;
}

export function AddSegmentGrid({ isFull, busyType, onAdd }: AddSegmentGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTextLarge = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;

  return (
    <View className="gap-1.5">
      <SectionLabel label={t('segmentEditor.add')} />
      {isFull && (
        <InlineMessage
          icon="info-outline"
          message={t('segmentEditor.full', { max: LIMITS.segmentMaxCount })}
        />
      )}
      <View className={clsx('flex-row flex-wrap gap-2.5', isFull && 'mt-1.5 opacity-50')}>
        {TYPES.map((type) => (
          <Pressable
            key={type}
            role="button"
            aria-label={t(`segmentEditor.addType.${type}`)}
            aria-busy={type === busyType}
            disabled={isFull || busyType !== null}
            onPress={() => onAdd(type)}
            className="min-h-[72px] grow items-center justify-center gap-1 rounded-[18px] border border-border bg-card p-2 active:opacity-60"
            style={{ flexBasis: isTextLarge ? '40%' : '28%' }}
          >
            <View className="h-6 justify-center">
              {type === busyType ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : (
                <Icon name={SEGMENT_APPEARANCE[type].icon} color="accent" size={24} />
              )}
            </View>
            <Text variant="detailStrong">{t(`segmentEditor.type.${type}`)}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
