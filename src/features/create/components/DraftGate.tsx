import { Redirect } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { SignInRequiredScreen } from '@/components/SignInRequiredScreen';
import type { User } from '@/services/generated/schema';
import { selectDraft, type Draft } from '@/store/draftsSlice';
import { useAppSelector, useCurrentUser } from '@/store/hooks';

export interface DraftProps {
  user: User;
  draft: Draft;
}

interface DraftGateProps {
  component: ComponentType<DraftProps>;
}

function UserDraft({ user, component: Component }: DraftGateProps & { user: User }): ReactElement {
  const draft = useAppSelector((state) => selectDraft(state, user.id));
  const [wasOpenedWithDraft] = useState(draft !== undefined);

  if (draft) return <Component user={user} draft={draft} />;
  if (!wasOpenedWithDraft) return <Redirect href="/create" />;
  // The draft has just been published, and the Share screen is about to replace this one.
  return (
    <Screen>
      <NavigationBar />
    </Screen>
  );
}

/** Renders `component` with the signed-in user's draft. */
export function DraftGate({ component }: DraftGateProps): ReactElement {
  const user = useCurrentUser();
  if (!user) return <SignInRequiredScreen />;
  return <UserDraft key={user.id} user={user} component={component} />;
}
