import { useCurrentUser } from '@/store/hooks';

/** Returns the route that the user must complete before voting or commenting, if any. */
export function useAccountStep(): '/sign-in' | '/verify' | null {
  const user = useCurrentUser();
  if (!user) return '/sign-in';
  return user.emailVerified ? null : '/verify';
}
