import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  contactEmail: z.string(),
  googleIosClientId: z.string().optional(),
  googleAndroidClientId: z.string().optional(),
  sentryDsn: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Reads the `extra` values that app.config.ts embedded at build time. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
