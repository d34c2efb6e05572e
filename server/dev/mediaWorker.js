// On Node 20 a worker thread does not inherit tsx, so this entry loads the TypeScript source.
import { tsImport } from 'tsx/esm/api';

export const { decodeHeic, remuxVideo } = await tsImport(
  '../src/integrations/media/worker.ts',
  import.meta.url,
);
