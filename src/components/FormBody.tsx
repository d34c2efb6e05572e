import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/constants/tokens';

// Room under the caret for the rest of the field and one line of error text.
const FIELD_CLEARANCE = 48;

interface FormBodyProps {
  /** A new value scrolls to the top, where the caller shows it. */
  error?: unknown;
  /** Ignores touches while the form's request is running. */
  isLocked?: boolean;
  /** An ActionFooter. */
  footer: ReactNode;
  children: ReactNode;
}

/** The scrolling fields of a Screen, which keep the focused one above the keyboard and `footer`. */
export function FormBody({
  error,
  isLocked = false,
  footer,
  children,
}: FormBodyProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (error) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [error]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{
          gap: 14,
          padding: SCREEN_PADDING,
          paddingTop: 0,
          pointerEvents: isLocked ? 'none' : 'auto',
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {footer}
      </View>
    </>
  );
}
