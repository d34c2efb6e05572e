import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadSummary } from '@/features/segments/uploads/useUploadSummary';
import type { User } from '@/services/generated/schema';
import type { Draft } from '@/store/draftsSlice';
import { useClockValue } from '@/utils/useClockValue';

import { createDetailsSchema } from './schemas';

/** Returns the first reason why the draft cannot be published now, or '' when it can. */
export function usePublishBlocker(user: User, draft: Draft, uploads: UploadSummary): string {
  const { t } = useTranslation();
  const schema = useMemo(() => createDetailsSchema(t), [t]);

  // A custom expiry becomes too near while the screen is open.
  return useClockValue((): string => {
    if (!user.emailVerified) return t('create.blocker.unverified');
    if (draft.segments.length === 0) return t('create.blocker.noSegments');

    const invalidField = schema.safeParse(draft).error?.issues[0]?.path[0];
    if (invalidField === 'title') {
      return t(draft.title.trim() ? 'create.blocker.titleTooLong' : 'create.blocker.noTitle');
    }
    if (invalidField === 'phrase') return t('create.blocker.phrase');
    if (invalidField === 'lifetime') return t('create.blocker.lifetime');

    const { failedCount, pendingCount } = uploads;
    if (failedCount > 0) return t('create.blocker.failedUploads', { count: failedCount });
    if (pendingCount > 0) return t('create.blocker.pendingUploads', { count: pendingCount });
    return '';
  });
}
