import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ActionFooter } from './ActionFooter';
import { FormBody } from './FormBody';
import { NavigationBar } from './NavigationBar';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Screen } from './Screen';
import { Text } from './Text';

interface FormScreenProps {
  title: string;
  message: string;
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
  return (
    <Screen>
      <NavigationBar actions={navigationActions} />
      <FormBody error={error} footer={<ActionFooter note={footerNote}>{footer}</ActionFooter>}>
        <View className="gap-1.5 py-1">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="row" color="muted">
            {message}
          </Text>
        </View>
        {error ? <RequestErrorBanner error={error} /> : null}
        {children}
      </FormBody>
    </Screen>
  );
}
