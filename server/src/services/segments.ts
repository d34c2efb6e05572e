import { randomUUID } from 'node:crypto';

import { AppError } from '../core/errors.js';
import type { YoutubeClient } from '../core/youtubeClient.js';
import type { MediaRow } from '../models/media.js';
import type { Segment, SegmentInput } from '../schemas/segments.js';
import { toMedia } from './mediaResponse.js';

export type YoutubeTitles = Map<string, string | null>;

interface SegmentSources {
  mediaRows: MediaRow[];
  youtubeTitles: YoutubeTitles;
}

export function listMediaIds(inputs: SegmentInput[]): string[] {
  return [...new Set(inputs.flatMap((input) => ('mediaId' in input ? input.mediaId : [])))];
}

/** Asks only about videos that `storedSegments` lacks. Takes seconds, so call it outside a transaction. */
export async function fetchYoutubeTitles(
  youtubeClient: YoutubeClient,
  inputs: SegmentInput[],
  storedSegments: Segment[] = [],
): Promise<YoutubeTitles> {
  const titles: YoutubeTitles = new Map();
  for (const segment of storedSegments) {
    if (segment.type === 'youtube') titles.set(segment.youtubeId, segment.youtubeTitle);
  }
  const ids = new Set(inputs.flatMap((input) => (input.type === 'youtube' ? input.youtubeId : [])));
  const newIds = [...ids].filter((id) => !titles.has(id));
  await Promise.all(newIds.map(async (id) => titles.set(id, await youtubeClient.fetchTitle(id))));
  return titles;
}

function buildSegment(input: SegmentInput, position: number, sources: SegmentSources): Segment {
  const id = input.id ?? randomUUID();
  switch (input.type) {
    case 'text':
      return { id, position, type: 'text', text: input.text };
    case 'table':
      return { id, position, type: 'table', rows: input.rows };
    case 'youtube':
      return {
        id,
        position,
        type: 'youtube',
        youtubeId: input.youtubeId,
        startSec: input.startSec ?? null,
        youtubeTitle: sources.youtubeTitles.get(input.youtubeId) ?? null,
        thumbUrl: `https://i.ytimg.com/vi/${input.youtubeId}/hqdefault.jpg`,
      };
    default: {
      const row = sources.mediaRows.find((candidate) => candidate.id === input.mediaId);
      if (row?.kind !== input.type) {
        throw new AppError(
          'invalid_request',
          `body.segments.${position}.mediaId: must refer to a ${input.type}`,
        );
      }
      return { id, position, type: input.type, mediaId: row.id, media: toMedia(row) };
    }
  }
}

export function buildSegments(inputs: SegmentInput[], sources: SegmentSources): Segment[] {
  return inputs.map((input, position) => buildSegment(input, position, sources));
}
