import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile, PickResult } from '@/platform/dependencies';
import { useDependencies } from '@/platform/DependenciesContext';
import { LIMITS } from '@/services/generated/constants';
import type { FileSegment, MediaType } from '@/store/editableSegment';
import { playErrorHaptic } from '@/utils/haptics';

import { describeLimitViolation } from './fileLimits';

interface FileImportOptions {
  /** How many more segments the item can hold. */
  freeSlotCount: number;
  onImport: (segments: FileSegment[]) => void;
  onPermissionDenied: () => void;
}

interface FileImport {
  busyType: MediaType | null;
  /** One message for each file of the last import that was not added. */
  refusals: string[];
  clearRefusals: () => void;
  importFiles: (type: MediaType, pickFiles: () => Promise<PickResult>) => Promise<void>;
}

/** Turns picked files into segments: checks the limits, and moves each file into the drafts. */
export function useFileImport({
  freeSlotCount,
  onImport,
  onPermissionDenied,
}: FileImportOptions): FileImport {
  const { t } = useTranslation();
  const { draftFiles } = useDependencies();
  const [busyType, setBusyType] = useState<MediaType | null>(null);
  const [refusals, setRefusals] = useState<string[]>([]);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function addRefusal(message: string): void {
    playErrorHaptic();
    setRefusals((messages) => [...messages, message]);
  }

  async function saveFiles(type: MediaType, files: PickedFile[]): Promise<FileSegment[]> {
    const segments: FileSegment[] = [];
    for (const pickedFile of files) {
      const { uri, ...file } = pickedFile;
      // Some Android pickers ignore the selection limit.
      if (segments.length === freeSlotCount) {
        addRefusal(t('segmentEditor.refusal.full', { max: LIMITS.segmentMaxCount }));
        break;
      }
      const violation = describeLimitViolation(t, type, pickedFile);
      if (violation) {
        addRefusal(violation);
        continue;
      }
      try {
        const path = await draftFiles.saveFile({ uri, name: file.name });
        segments.push({ id: randomUUID(), type, file: { ...file, path } });
      } catch {
        addRefusal(t('segmentEditor.refusal.notSaved', { name: file.name }));
      }
    }
    return segments;
  }

  async function importFiles(type: MediaType, pickFiles: () => Promise<PickResult>): Promise<void> {
    setRefusals([]);
    setBusyType(type);
    try {
      const result = await pickFiles();
      if (result.status === 'permission-denied') onPermissionDenied();
      const segments = result.status === 'picked' ? await saveFiles(type, result.files) : [];
      // Leaving cancels the import: a closed editor's segment list would overwrite newer edits.
      if (segments.length > 0 && isMountedRef.current) onImport(segments);
    } catch {
      addRefusal(t('segmentEditor.refusal.unreadable'));
    } finally {
      setBusyType(null);
    }
  }

  return { busyType, refusals, clearRefusals: () => setRefusals([]), importFiles };
}
