import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Stops further growth. The target of 6 MB is not reached: see docs/release.md.
const MAX_BUNDLE_BYTES = 7_500_000;
const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|server)\//;
const ENTRY_SOURCE = '/index.ts';

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options], {
    env: {
      API_URL: 'https://api.example.com',
      CONTACT_EMAIL: 'support@example.com',
      ...process.env,
    },
    stdio: 'inherit',
  });
}

function findBundleFaults(platform: Platform): string[] {
  const { bundle } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} modules`);

  const faults = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains ${source}`);
  // Without this, a change in the source map's path format would silently disable the check above.
  if (!sources.includes(ENTRY_SOURCE)) faults.push(`has no source named ${ENTRY_SOURCE}`);
  if (byteCount >= MAX_BUNDLE_BYTES) faults.push(`is not under ${MAX_BUNDLE_BYTES} bytes`);
  return faults.map((fault) => `The ${platform} bundle ${fault}`);
}

exportBundles();
for (const fault of PLATFORMS.flatMap(findBundleFaults)) {
  console.error(fault);
  process.exitCode = 1;
}
