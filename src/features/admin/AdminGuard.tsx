import { Redirect, Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInRequiredScreen } from '@/components/SignInRequiredScreen';
import { useCurrentUser } from '@/store/hooks';

/** Hides the admin screens from other users. The server checks the role on every request. */
export function AdminGuard(): ReactElement {
  const user = useCurrentUser();

  if (!user) return <SignInRequiredScreen />;
  return user.role === 'admin' ? <Slot /> : <Redirect href="/profile" />;
}
