import { z } from 'zod';

import type { BuildSettings } from './buildSettings';

const environmentSchema = z.object({
  APPLICATION_ID: z.string().default('app.sayso.mobile'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  API_URL: z.url().optional(),
  CONTACT_EMAIL: z.email().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  SENTRY_DSN: z.url().optional(),
});

const releaseEnvironmentSchema = environmentSchema.extend({
  API_URL: z.url({ protocol: /^https$/, error: 'A release build requires an https:// URL' }),
  CONTACT_EMAIL: z.email({ error: 'A release build requires a contact address' }),
});

type BuildEnvironment = {
  applicationId: string;
  buildNumber: number;
  settings: Partial<BuildSettings>;
};

/** Runs at build time. Expo sets NODE_ENV to `production` whenever it bundles for release. */
export function parseBuildEnvironment(
  environment: Record<string, string | undefined>,
): BuildEnvironment {
  const schema =
    environment.NODE_ENV === 'production' ? releaseEnvironmentSchema : environmentSchema;
  const nonBlankEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(nonBlankEntries));
  if (error) throw new Error(`Invalid build environment:\n${z.prettifyError(error)}`);

  return {
    applicationId: data.APPLICATION_ID,
    buildNumber: data.BUILD_NUMBER,
    settings: {
      apiUrl: data.API_URL?.replace(/\/+$/, ''),
      contactEmail: data.CONTACT_EMAIL,
      googleIosClientId: data.GOOGLE_IOS_CLIENT_ID,
      googleAndroidClientId: data.GOOGLE_ANDROID_CLIENT_ID,
      sentryDsn: data.SENTRY_DSN,
    },
  };
}
