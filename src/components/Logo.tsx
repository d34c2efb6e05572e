import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function Logo(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      <View className="h-8 w-8 items-center justify-center rounded-br-[11px] rounded-bl-[3px] rounded-t-[11px] bg-accentFill">
        <Icon name="key" color="onFill" size={20} />
      </View>
      <Text variant="heading">{t('common.appName')}</Text>
    </View>
  );
}
