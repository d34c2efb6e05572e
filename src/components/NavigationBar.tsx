import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Defaults to going back; null hides the button. */
  onBack?: (() => void) | null;
  /** IconButtons, or a TextButton with `className="px-3"`. */
  actions?: ReactNode;
}

export function NavigationBar({
  title,
  onBack = navigateBack,
  actions,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="min-h-[56px] flex-row items-center px-2">
      <View className="min-w-[88px] flex-row">
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="bodyStrong" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-[88px] flex-row justify-end">{actions}</View>
    </View>
  );
}
