import { createHmac } from 'node:crypto';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import { countCodePoints, truncateCodePoints } from '../core/text.js';

const HINT_LENGTH = 2;

// Soft hyphen, zero-width characters, direction marks and variation selectors.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2064\u2066-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;
const CURLY_SINGLE_QUOTES = /[‘’‚‛ʼ]/g;
const CURLY_DOUBLE_QUOTES = /[“”„‟]/g;
const HAN_CHARACTERS = /\p{Script=Han}/gu;
const SPACES_NEXT_TO_HAN = /(?<=\p{Script=Han}) | (?=\p{Script=Han})/gu;
const TRAILING_FULL_STOPS = /(?<![ .。])[ .。]+$/;

/** A storage format: hashes cannot be migrated, so a change makes live items unreachable. */
export function normalizePhrase(phrase: string): string {
  return (
    phrase
      .replace(INVISIBLE_CHARACTERS, '')
      .normalize('NFKC')
      .toLowerCase()
      // A lowercase letter can compose with an accent where its uppercase form could not.
      .normalize('NFKC')
      .replace(CURLY_SINGLE_QUOTES, "'")
      .replace(CURLY_DOUBLE_QUOTES, '"')
      .replace(/\s+/g, ' ')
      .replace(SPACES_NEXT_TO_HAN, '')
      .replace(TRAILING_FULL_STOPS, '')
      .trim()
  );
}

/** Two Han characters count as one word. */
function countWords(normalizedPhrase: string): number {
  const hanCount = normalizedPhrase.match(HAN_CHARACTERS)?.length ?? 0;
  const otherWordCount = normalizedPhrase.replace(HAN_CHARACTERS, ' ').match(/\S+/g)?.length ?? 0;
  return otherWordCount + Math.floor(hanCount / 2);
}

export function validatePhrase(normalizedPhrase: string): void {
  const {
    phraseMinWords,
    phraseMaxWords,
    phraseMinLength,
    phraseMaxLength,
    phraseAbsoluteMaxLength,
  } = LIMITS;
  const length = countCodePoints(normalizedPhrase);
  const wordCount = countWords(normalizedPhrase);
  const hasValidWordCount = wordCount >= phraseMinWords && wordCount <= phraseMaxWords;
  const hasValidLength = length >= phraseMinLength && length <= phraseMaxLength;
  if (hasValidLength || (hasValidWordCount && length <= phraseAbsoluteMaxLength)) return;
  throw new AppError(
    'invalid_phrase',
    `body.phrase: must have ${phraseMinWords} to ${phraseMaxWords} words or ${phraseMinLength} to ${phraseMaxLength} characters, and at most ${phraseAbsoluteMaxLength} characters`,
  );
}

export function hashPhrase(phraseKey: string, normalizedPhrase: string): Buffer {
  return createHmac('sha256', phraseKey).update(normalizedPhrase).digest();
}

export function getPhraseHint(normalizedPhrase: string): string {
  return truncateCodePoints(normalizedPhrase, HINT_LENGTH);
}
