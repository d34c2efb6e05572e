import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';

interface MediaFailureProps {
  icon: IconName;
  message: string;
  onRetry: () => void;
}

/** Takes the position of a photo or video that failed to load. */
export function MediaFailure({ icon, message, onRetry }: MediaFailureProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      onPress={onRetry}
      className="min-h-[168px] items-center justify-center gap-1 rounded-card border border-border bg-control p-4 active:opacity-70"
    >
      <Icon name={icon} color="muted" size={32} />
      <Text variant="row" color="muted" className="mt-1 text-center">
        {message}
      </Text>
      <Text variant="rowStrong" color="accent">
        {t('common.retry')}
      </Text>
    </Pressable>
  );
}
