import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/Theme';
import { useGlowStyle } from '@/components/useGlowStyle';
import { TAB_BAR_HEIGHT } from '@/constants/tokens';
import { applyOpacity } from '@/utils/color';
import { playSelectionHaptic } from '@/utils/haptics';

const TABS = [
  { routeName: 'index', labelKey: 'open', icon: 'key' },
  { routeName: 'discover', labelKey: 'discover', icon: 'explore' },
  { routeName: 'create', labelKey: 'create', icon: 'add' },
  { routeName: 'my-items', labelKey: 'myItems', icon: 'layers' },
  { routeName: 'profile', labelKey: 'profile', icon: 'account-circle' },
] as const;

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

interface TabBarProps extends BottomTabBarProps {
  bottomOffset: number;
}

export function TabBar({ state, navigation, bottomOffset }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const glowStyle = useGlowStyle();
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    playSelectionHaptic();
    navigation.navigate(routeName);
  }

  return (
    <>
      {/* Fades out content that scrolls into the gap under the bar. */}
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottomOffset + TAB_BAR_HEIGHT }]}
      />
      <View
        role="tablist"
        className="absolute left-4 right-4 flex-row rounded-full border border-border bg-card px-2"
        style={{ bottom: bottomOffset, height: TAB_BAR_HEIGHT, boxShadow: '0 6px 24px #1A0E1B33' }}
      >
        {TABS.map(({ routeName, labelKey, icon }, index) => {
          const label = t(`shell.tabs.${labelKey}`);
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'muted';

          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              // iOS has no trait for the tab role, so VoiceOver would not name it.
              accessibilityHint={t('shell.tabHint', { position: index + 1, total: TABS.length })}
              aria-selected={isActive}
              onPress={() => selectTab(routeName)}
              className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              {routeName === 'create' ? (
                <View
                  className="h-[50px] w-[50px] items-center justify-center rounded-full bg-accentFill"
                  style={glowStyle}
                >
                  <Icon name={icon} color="onFill" size={28} />
                </View>
              ) : (
                <>
                  <Icon name={icon} color={color} size={24} />
                  {/* Five labels share one line, so they keep their size, as in the system tab bars. */}
                  <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
                    {label}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
