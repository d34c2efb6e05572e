import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

interface ActionFooterProps {
  /** A status line, or the reason why the button is disabled. */
  note?: string;
  children: ReactNode;
}

/** Pins a Screen's primary action above the keyboard and the home indicator. */
export function ActionFooter({ note, children }: ActionFooterProps): ReactElement {
  const paddingBottom = useBottomPadding();

  return (
    <View
      className="gap-2.5 border-t border-border bg-background px-5 pt-3"
      style={{ paddingBottom }}
    >
      {note ? (
        <Text variant="detail" color="muted" className="text-center">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
