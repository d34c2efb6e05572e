import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/utils/haptics';

import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A ListRow that toggles as a whole, so the touch target and the screen reader see one control. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }] }),
    [isOn],
  );

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  const track = (
    <View className={clsx('w-[50px] rounded-full p-[3px]', isOn ? 'bg-accentFill' : 'bg-muted/60')}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-onFill" />
      </Animated.View>
    </View>
  );

  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={toggleSwitch}
      className="active:opacity-70"
    >
      <ListRow title={title} subtitle={subtitle} trailing={track} />
    </Pressable>
  );
}
