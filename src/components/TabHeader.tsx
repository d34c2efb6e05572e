import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab's Screen. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between gap-x-2 px-5 py-2">
      <Text role="heading" variant="display">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
