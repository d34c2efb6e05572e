import Constants from 'expo-constants';
import { z } from 'zod';

export const buildSettingsSchema = z.object({
  apiUrl: z.url().transform((url) => url.replace(/\/+$/, '')),
  contactEmail: z.email(),
  googleIosClientId: z.string().optional(),
  googleAndroidClientId: z.string().optional(),
  sentryDsn: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Reads the `extra` values that app.config.ts embedded at build time. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
