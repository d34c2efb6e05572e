import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/components/Text';

function LegalLink({ href, children }: { href: Href; children?: ReactNode }): ReactElement {
  return (
    <Text
      role="link"
      variant="detailStrong"
      color="accent"
      className="underline"
      onPress={() => router.push(href)}
    >
      {children}
    </Text>
  );
}

/** Pinned beside the primary button, so that it is in view before any account is created. */
export function TermsNotice(): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // A small phone has no room for the notice, the keyboard and a field at once.
  if (isKeyboardVisible) return null;

  return (
    <Text variant="detail" color="muted" className="text-center">
      <Trans
        i18nKey="auth.termsNotice"
        components={{
          terms: <LegalLink href="/legal/terms" />,
          privacy: <LegalLink href="/legal/privacy" />,
        }}
      />
    </Text>
  );
}
