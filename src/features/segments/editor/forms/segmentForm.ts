import { randomUUID } from 'expo-crypto';

import { LIMITS } from '@/services/generated/constants';
import type { EditableSegment, TableRow } from '@/store/editableSegment';
import type { SegmentForm } from '@/store/segmentFormsSlice';
import { countCharacters } from '@/utils/text';

import { createYoutubeLink, parseYoutubeLink } from '../youtubeLink';

export type TypedSegment = Extract<EditableSegment, { type: SegmentForm['type'] }>;
export type FormProblem = 'empty' | 'textTooLong' | 'cellTooLong' | 'invalidLink';
export type FormResult = { segment: TypedSegment } | { problem: FormProblem };

const INITIAL_ROW_COUNT = 3;

export function createEmptyForm(type: SegmentForm['type']): SegmentForm {
  const id = randomUUID();
  switch (type) {
    case 'text':
      return { id, type, text: '' };
    case 'table':
      return { id, type, rows: Array.from({ length: INITIAL_ROW_COUNT }, () => ['', '']) };
    case 'youtube':
      return { id, type, url: '' };
  }
}

export function toSegmentForm(segment: TypedSegment): SegmentForm {
  if (segment.type !== 'youtube') return segment;
  return { id: segment.id, type: 'youtube', url: createYoutubeLink(segment) };
}

/** Text copied from a PDF can hold NUL, which is invisible and which the server cannot store. */
function removeNul(text: string): string {
  return text.replaceAll('\0', '');
}

export function isCellTooLong(cell: string): boolean {
  return countCharacters(cell.trim()) > LIMITS.tableCellMaxLength;
}

/** Returns the complete segment that `form` describes, or what keeps it from being one. */
export function parseSegmentForm(form: SegmentForm): FormResult {
  switch (form.type) {
    case 'text': {
      // The first line keeps its indentation.
      const text = removeNul(form.text)
        .replace(/^\s*\n/, '')
        .trimEnd();
      if (text === '') return { problem: 'empty' };
      if (countCharacters(text) > LIMITS.textMaxLength) return { problem: 'textTooLong' };
      return { segment: { ...form, text } };
    }
    case 'table': {
      const rows = form.rows
        .map(([label, value]): TableRow => [removeNul(label).trim(), removeNul(value).trim()])
        .filter((row) => row.join('') !== '');
      if (rows.length === 0) return { problem: 'empty' };
      if (rows.flat().some(isCellTooLong)) return { problem: 'cellTooLong' };
      return { segment: { ...form, rows } };
    }
    case 'youtube': {
      if (form.url.trim() === '') return { problem: 'empty' };
      const video = parseYoutubeLink(form.url);
      if (!video) return { problem: 'invalidLink' };
      return { segment: { id: form.id, type: 'youtube', ...video, title: null } };
    }
  }
}

/** Whether closing `form` would lose something that its saved segment does not hold. */
export function hasUnsavedInput(form: SegmentForm, savedSegment?: EditableSegment): boolean {
  const result = parseSegmentForm(form);
  if ('problem' in result) return result.problem !== 'empty';
  if (savedSegment?.type !== result.segment.type) return true;

  return serializeContent(result.segment) !== serializeContent(savedSegment);
}

function serializeContent(segment: TypedSegment): string {
  if (segment.type === 'youtube') return createYoutubeLink(segment);
  return segment.type === 'text' ? segment.text : JSON.stringify(segment.rows);
}
