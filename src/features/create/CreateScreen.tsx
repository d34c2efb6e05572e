import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SignInPrompt } from '@/components/SignInPrompt';
import { TabHeader } from '@/components/TabHeader';
import { VerificationBanner } from '@/components/VerificationBanner';
import type { User } from '@/services/generated/schema';
import type { RootState } from '@/store/createStore';
import { selectDraft, type Draft } from '@/store/draftsSlice';
import { selectIsImporting } from '@/store/fileImportsSlice';
import { useAppSelector, useCurrentUser } from '@/store/hooks';
import { selectSegmentForm } from '@/store/segmentFormsSlice';

import { DraftResume } from './components/DraftResume';
import { KindChoice } from './components/KindChoice';
import { StepIndicator } from './components/StepIndicator';

/** A draft in which the user has entered nothing is not worth offering. */
function selectResumableDraft(state: RootState, userId: string): Draft | undefined {
  const draft = selectDraft(state, userId);
  const hasContent =
    draft?.segments.length ||
    draft?.title ||
    selectSegmentForm(state, userId) ||
    selectIsImporting(state, userId);
  return hasContent ? draft : undefined;
}

function FirstStep({ user }: { user: User }): ReactElement {
  const draft = useAppSelector((state) => selectResumableDraft(state, user.id));

  return (
    <>
      <StepIndicator step={1} />
      <ScreenScrollView>
        {!user.emailVerified && <VerificationBanner email={user.email} />}
        {draft ? <DraftResume user={user} draft={draft} /> : <KindChoice userId={user.id} />}
      </ScreenScrollView>
    </>
  );
}

export function CreateScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen>
      <TabHeader title={t('create.title')} />
      {user ? (
        <FirstStep user={user} />
      ) : (
        <ScreenScrollView>
          <SignInPrompt
            icon="auto-awesome"
            title={t('create.signedOut.title')}
            message={t('create.signedOut.message')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
