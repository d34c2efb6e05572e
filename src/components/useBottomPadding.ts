import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_PADDING = 14;

/** Padding under a pinned control. An open keyboard covers the home indicator's safe area. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return isKeyboardVisible ? MIN_PADDING : Math.max(bottom, MIN_PADDING);
}
