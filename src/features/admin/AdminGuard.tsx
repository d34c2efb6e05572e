import { Redirect, Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/store/hooks';

/** Hides the admin screens from other users. The server checks the role on every request. */
export function AdminGuard(): ReactElement {
  const user = useCurrentUser();
  return user?.role === 'admin' ? <Slot /> : <Redirect href="/profile" />;
}
