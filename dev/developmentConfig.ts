import type { AppConfig } from '@/platform/dependencies';

/** The development server runs on `hostname`, the machine that served the bundle. */
export function createDevelopmentConfig(hostname: string): AppConfig {
  return {
    apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
    contactEmail: 'support@example.com',
  };
}
