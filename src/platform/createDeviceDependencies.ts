import { Linking, Share } from 'react-native';

import { readBuildSettings, type BuildSettings } from './buildSettings';
import { startCrashReporting } from './crashReporting';
import { DateTimePicker } from './DateTimePicker';
import type { Dependencies } from './dependencies';
import { draftFiles } from './draftFiles';
import { createGoogleSignIn } from './googleSignIn';
import { mediaPicker } from './mediaPicker';
import { pdfViewer } from './pdfViewer';
import { tokenStorage } from './tokenStorage';
import { uploadFile } from './uploadFile';

export function createDeviceDependencies(
  settings: BuildSettings = readBuildSettings(),
): Dependencies {
  return {
    config: { apiUrl: settings.apiUrl, contactEmail: settings.contactEmail },
    httpAdapter: 'xhr',
    tokenStorage,
    async shareText(message) {
      await Share.share({ message });
    },
    openSettings: () => Linking.openSettings(),
    DateTimePicker,
    mediaPicker,
    draftFiles,
    uploadFile,
    pdfViewer,
    googleSignIn: createGoogleSignIn(settings),
    reportError: startCrashReporting(settings.sentryDsn),
  };
}
