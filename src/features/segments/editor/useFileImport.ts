import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { PickedFile, PickResult } from '@/platform/dependencies';
import { useDependencies } from '@/platform/DependenciesContext';
import { LIMITS } from '@/services/generated/constants';
import type { FileSegment, MediaType } from '@/store/editableSegment';
import { fileImportFinished, fileImportStarted, selectFileImport } from '@/store/fileImportsSlice';
import { useAppStore, useCurrentUser } from '@/store/hooks';
import { playErrorHaptic } from '@/utils/haptics';

import { describeLimitViolation } from './fileLimits';

interface FileImportOptions {
  editorId: string;
  /** How many more segments the item can hold. */
  freeSlotCount: number;
  /** May be called after the editor has unmounted. */
  onImport: (segments: FileSegment[]) => void;
  onPermissionDenied: () => void;
}

interface ImportResult {
  segments: FileSegment[];
  refusals: string[];
}

type PickFiles = () => Promise<PickResult>;

/** Returns a function that picks files, checks their limits, and stores them as segments. */
export function useFileImport({
  editorId,
  freeSlotCount,
  onImport,
  onPermissionDenied,
}: FileImportOptions): (type: MediaType, pickFiles: PickFiles) => Promise<void> {
  const { t } = useTranslation();
  const { draftFiles, reportError } = useDependencies();
  const store = useAppStore();
  const user = useCurrentUser();

  async function saveFiles(type: MediaType, files: PickedFile[]): Promise<ImportResult> {
    const segments: FileSegment[] = [];
    const refusals: string[] = [];
    for (const pickedFile of files) {
      const { uri, ...file } = pickedFile;
      // Some Android pickers ignore the selection limit.
      if (segments.length === freeSlotCount) {
        refusals.push(t('segmentEditor.refusal.full', { max: LIMITS.segmentMaxCount }));
        break;
      }
      const violation = describeLimitViolation(t, type, pickedFile);
      if (violation) {
        refusals.push(violation);
        continue;
      }
      try {
        const path = await draftFiles.saveFile({ uri, name: file.name });
        segments.push({ id: randomUUID(), type, file: { ...file, path } });
      } catch {
        refusals.push(t('segmentEditor.refusal.notSaved', { name: file.name }));
      }
    }
    return { segments, refusals };
  }

  async function pickAndSaveFiles(type: MediaType, pickFiles: PickFiles): Promise<ImportResult> {
    try {
      const result = await pickFiles();
      if (result.status === 'permission-denied') onPermissionDenied();
      return await saveFiles(type, result.status === 'picked' ? result.files : []);
    } catch {
      return { segments: [], refusals: [t('segmentEditor.refusal.unreadable')] };
    }
  }

  return async function importFiles(type, pickFiles): Promise<void> {
    if (!user) return;
    const id = randomUUID();
    store.dispatch(fileImportStarted({ editorId, id, ownerId: user.id, type }));
    const { segments, refusals } = await pickAndSaveFiles(type, pickFiles);

    const isAbandoned = selectFileImport(store.getState(), editorId)?.id !== id;
    if (isAbandoned) {
      for (const { file } of segments) draftFiles.deleteFile(file.path).catch(reportError);
      return;
    }
    if (segments.length > 0) onImport(segments);
    if (refusals.length > 0) playErrorHaptic();
    store.dispatch(fileImportFinished({ editorId, refusals }));
  };
}
