import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { Dependencies } from './dependencies';

/**
 * Keeps an allowlist of fields. An error message can quote a phrase, an email or item content,
 * and no pattern recognizes those, so a report identifies an error by its type and stack alone.
 */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const values = event.exception?.values?.map((exception) => ({
    type: exception.type,
    // The stack starts with the message, and a line of it that holds a URL parses as a frame.
    stacktrace: { frames: exception.stacktrace?.frames?.filter((frame) => frame.colno) },
    mechanism: exception.mechanism && {
      type: exception.mechanism.type,
      handled: exception.mechanism.handled,
    },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment },
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    exception: { values },
  };
}

/** Reports uncaught errors from now on, and returns the function that reports a caught one. */
export function startCrashReporting(dsn: string | undefined): Dependencies['reportError'] {
  if (!dsn) return () => {};

  Sentry.init({
    dsn,
    release: `sayso@${Constants.expoConfig?.version}`,
    // The native SDKs store events while offline, and their own events bypass beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: removeUserData,
  });
  return (error) => {
    Sentry.captureException(error);
  };
}
