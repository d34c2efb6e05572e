import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/constants/tokens';

import { ActionFooter } from './ActionFooter';
import { NavigationBar } from './NavigationBar';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Screen } from './Screen';
import { Text } from './Text';

// Room under the caret for the rest of the field and one line of error text.
const FIELD_CLEARANCE = 48;

interface FormScreenProps {
  title: string;
  message: ReactNode;
  /** A request failure that belongs to no single field. */
  error?: unknown;
  navigationActions?: ReactNode;
  /** The primary button. */
  footer: ReactNode;
  /** The reason why the primary button is disabled. */
  footerNote?: string;
  children: ReactNode;
}

/** A short form that keeps the focused field and the primary button above the keyboard. */
export function FormScreen({
  title,
  message,
  error,
  navigationActions,
  footer,
  footerNote,
  children,
}: FormScreenProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (error) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [error]);

  return (
    <Screen>
      <NavigationBar actions={navigationActions} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 14, padding: SCREEN_PADDING, paddingTop: 4 }}
      >
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="row" color="muted">
            {message}
          </Text>
        </View>
        {error ? <RequestErrorBanner error={error} /> : null}
        {children}
      </KeyboardAwareScrollView>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        <ActionFooter note={footerNote}>{footer}</ActionFooter>
      </View>
    </Screen>
  );
}
