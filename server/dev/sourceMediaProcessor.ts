import type { MediaProcessor } from '../src/core/mediaProcessor.js';
import { createMediaProcessor } from '../src/integrations/media/mediaProcessor.js';

/** The real media processor, for a server that runs from source and has no built worker. */
export function createSourceMediaProcessor(): MediaProcessor {
  return createMediaProcessor(new URL('./mediaWorker.js', import.meta.url));
}
