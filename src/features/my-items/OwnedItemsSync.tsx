import type { ReactElement } from 'react';

import { useOwnedItemsQuery } from '@/services/useOwnedItems';
import { useCurrentUser } from '@/store/hooks';

function OwnedItemsObserver({ ownerId }: { ownerId: string }): null {
  useOwnedItemsQuery(ownerId);
  return null;
}

/**
 * Loads the user's items whenever the app starts, resumes or reconnects. An item deleted on another
 * phone can be told from an expired one only if this phone notices before its expiry time.
 */
export function OwnedItemsSync(): ReactElement | null {
  const user = useCurrentUser();
  return user && <OwnedItemsObserver ownerId={user.id} />;
}
