import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TabHeader } from '@/components/TabHeader';
import { VerificationBanner } from '@/components/VerificationBanner';
import { useCurrentUser } from '@/store/hooks';

import { AboutSection } from './components/AboutSection';
import { AccountSection } from './components/AccountSection';
import { PreferencesSection } from './components/PreferencesSection';
import { ProfileCard } from './components/ProfileCard';
import { SignedOutCard } from './components/SignedOutCard';
import { SignOutSection } from './components/SignOutSection';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen>
      <TabHeader title={t('profile.title')} />
      {/* The key scrolls back to the top when the account changes. */}
      <ScreenScrollView key={user?.id}>
        {user ? <ProfileCard user={user} /> : <SignedOutCard />}
        {user && !user.emailVerified && <VerificationBanner email={user.email} />}
        {user && <AccountSection user={user} />}
        <PreferencesSection />
        <AboutSection />
        {user && <SignOutSection userId={user.id} />}
      </ScreenScrollView>
    </Screen>
  );
}
