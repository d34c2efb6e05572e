import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './Theme';

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  content: { flex: 1 },
});

/**
 * The root of every screen: the background, the top safe area and keyboard avoidance. The content
 * shrinks to the space above the keyboard, so an ActionFooter stays visible.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <LinearGradient colors={[colors.backgroundTint, colors.background]} style={styles.gradient} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
