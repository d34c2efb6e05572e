import type { EditableSegment } from '@/store/editableSegment';
import { isSameSegment } from '@/store/segmentComparison';

import { mergeTableRows } from './mergeTableRows';

interface SegmentVersions {
  /** The version that both phones started from. */
  base: EditableSegment[];
  local: EditableSegment[];
  remote: EditableSegment[];
  /** This phone's save with an unknown outcome, which `remote` may include. */
  sent?: EditableSegment[] | null;
}

interface MergeResult {
  segments: EditableSegment[];
  /** Whether both phones changed one segment, so that `segments` holds both versions of it. */
  hasDuplicates: boolean;
}

function findSegment(segments: EditableSegment[], id: string): EditableSegment | undefined {
  return segments.find((segment) => segment.id === id);
}

function listIds(segments: EditableSegment[]): string[] {
  return segments.map(({ id }) => id);
}

function hasSameRelativeOrder(firstIds: string[], secondIds: string[]): boolean {
  const sharedIds = secondIds.filter((id) => firstIds.includes(id));
  return firstIds
    .filter((id) => secondIds.includes(id))
    .every((id, index) => id === sharedIds[index]);
}

/** Inserts each id that only `otherIds` has directly after its predecessor there. */
function mergeOrders(leadingIds: string[], otherIds: string[]): string[] {
  const mergedIds = [...leadingIds];
  let insertionIndex = 0;
  for (const id of otherIds) {
    if (!mergedIds.includes(id)) mergedIds.splice(insertionIndex, 0, id);
    insertionIndex = mergedIds.indexOf(id) + 1;
  }
  return mergedIds;
}

/** Returns the versions of segment `id` to keep: none, one, or the remote and the local one. */
function mergeSegment(id: string, versions: SegmentVersions): EditableSegment[] {
  const local = findSegment(versions.local, id);
  const remote = findSegment(versions.remote, id);
  const sent = findSegment(versions.sent ?? [], id);
  const base = isSameSegment(sent, remote) ? sent : findSegment(versions.base, id);
  const changedRemote = remote && !isSameSegment(remote, base) ? [remote] : [];
  const changedLocal = local && !isSameSegment(local, base) ? [local] : [];

  if (remote && isSameSegment(local, remote)) return [remote];
  if (base?.type === 'table' && local?.type === 'table' && remote?.type === 'table') {
    const sentRows = sent?.type === 'table' ? sent.rows : undefined;
    const rows = mergeTableRows(base.rows, local.rows, remote.rows, sentRows);
    if (rows) return [{ ...remote, rows }];
  }
  return [...changedRemote, ...changedLocal];
}

/**
 * Merges two phones' edits by segment id without losing either's content: an edit outweighs a
 * deletion, and irreconcilable versions are both kept. A local reordering decides the order.
 */
export function mergeSegments(versions: SegmentVersions, createId: () => string): MergeResult {
  const localIds = listIds(versions.local);
  const remoteIds = listIds(versions.remote);
  const orderedIds = hasSameRelativeOrder(localIds, listIds(versions.base))
    ? mergeOrders(remoteIds, localIds)
    : mergeOrders(localIds, remoteIds);
  const groups = orderedIds.map((id) => mergeSegment(id, versions));
  const segments = groups.flatMap((group) =>
    group.map((segment, index) => (index === 0 ? segment : { ...segment, id: createId() })),
  );

  return {
    // When each phone has deleted what the other kept, the Board still needs a segment.
    segments: segments.length > 0 ? segments : versions.remote,
    hasDuplicates: groups.some((group) => group.length > 1),
  };
}
