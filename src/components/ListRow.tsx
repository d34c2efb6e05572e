import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  /** The icon's color. `danger` colors the title too. */
  color?: ColorName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-[56px] flex-row items-center gap-3 px-4 py-3';

/** A row inside a Card or DividedCard. */
export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={color} size={subtitle ? 44 : 36} />}
      <View className="flex-1">
        <Text variant="rowStrong" color={color === 'danger' ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" color="muted" /> : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
