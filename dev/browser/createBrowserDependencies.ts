import type { Dependencies } from '@/platform/dependencies';

import { createDevelopmentConfig } from '../developmentConfig';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserDraftFiles } from './browserDraftFiles';
import { browserMediaPicker } from './browserMediaPicker';
import { browserUploadFile } from './browserUploadFile';
import { showSystemNotice } from './showSystemNotice';
import { STORAGE_KEYS } from './storageKeys';

const DEFAULT_GOOGLE_EMAIL = 'alex.rivera@example.com';

export async function createBrowserDependencies(): Promise<Dependencies> {
  const config = createDevelopmentConfig(window.location.hostname);
  // The server of a static export names the API in the page, so one export suits any port.
  const apiUrlElement = document.querySelector<HTMLMetaElement>('meta[name="api-url"]');

  return {
    config: { ...config, apiUrl: apiUrlElement?.content ?? config.apiUrl },
    httpAdapter: 'xhr',
    tokenStorage: {
      getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
      setToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
      deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
    },
    shareText: async (message) => showSystemNotice(`Share sheet\n${message}`),
    async openSettings() {
      localStorage.removeItem(STORAGE_KEYS.denyPhotoAccess);
      showSystemNotice('System settings\nPhoto access is allowed.');
    },
    DateTimePicker: BrowserDateTimePicker,
    mediaPicker: browserMediaPicker,
    draftFiles: await createBrowserDraftFiles(),
    uploadFile: browserUploadFile,
    // The browser shows a PDF in a new tab and stores no file.
    pdfViewer: {
      openPdf: async ({ url }) => void window.open(url),
      deleteItemPdfs: async () => {},
      deleteAllPdfs: async () => {},
    },
    googleSignIn: async () =>
      `dev-google:${localStorage.getItem(STORAGE_KEYS.googleEmail) ?? DEFAULT_GOOGLE_EMAIL}`,
    reportError: console.error,
  };
}
