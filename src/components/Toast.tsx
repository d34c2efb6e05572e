import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { useAnnouncement } from '@/utils/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = { success: 2500, error: 5000 };

interface ToastContent {
  type: 'success' | 'error';
  message: string;
}

interface ToastControls {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 20,
    right: 20,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  shadow: { boxShadow: '0 8px 24px #00000040' },
});

function Toast({ type, message }: ToastContent): ReactElement {
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.container, { top: top + 8 }]}
    >
      <View
        role="status"
        className="flex-row items-center gap-2 rounded-card bg-foreground px-4 py-3"
        style={styles.shadow}
      >
        <Icon name={type === 'success' ? 'check-circle' : 'error'} color="background" size={20} />
        <Text variant="rowStrong" color="background" className="shrink">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showSuccess: (message) => {
        playSuccessHaptic();
        setToast({ type: 'success', message });
      },
      showError: (message) => {
        playErrorHaptic();
        setToast({ type: 'error', message });
      },
    }),
    [],
  );

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Each toast comes with a haptic and a screen reader announcement. */
export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider ancestor');
  return controls;
}
