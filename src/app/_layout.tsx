import '@/global.css';

import type { ReactElement } from 'react';

import { SessionWatcher } from '@/features/auth/SessionWatcher';
import { BoardEditSaver } from '@/features/board-editor/BoardEditSaver';
import { OwnedItemsSync } from '@/features/my-items/OwnedItemsSync';
import { UploadRunner } from '@/features/segments/uploads/UploadRunner';
import { AppProviders } from '@/features/shell/AppProviders';
import { RootStack } from '@/features/shell/RootStack';
import { ItemCleanup } from '@/features/viewer/ItemCleanup';

// A screen that a link opens has the tabs beneath it, so Back stays inside the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <ItemCleanup />
      <RootStack />
      <SessionWatcher />
      <OwnedItemsSync />
      <BoardEditSaver />
      <UploadRunner />
    </AppProviders>
  );
}
