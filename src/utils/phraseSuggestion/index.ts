import { getRandomValues } from 'expo-crypto';

import { CHINESE_WORDS } from './wordListChinese';
import { ENGLISH_WORDS } from './wordListEnglish';

const WORD_COUNT = 4;
const UINT32_RANGE = 2 ** 32;
const WORD_LISTS = { en: ENGLISH_WORDS, zh: CHINESE_WORDS };

function getRandomIndex(length: number): number {
  // Values in the last, incomplete cycle of `length` would favor the first indexes.
  const unbiasedLimit = UINT32_RANGE - (UINT32_RANGE % length);
  const [value = unbiasedLimit] = getRandomValues(new Uint32Array(1));
  return value < unbiasedLimit ? value % length : getRandomIndex(length);
}

/** Returns four different words, separated by spaces, from a cryptographic random source. */
export function suggestPhrase(language: keyof typeof WORD_LISTS): string {
  const words = WORD_LISTS[language];
  const indexes = new Set<number>();
  while (indexes.size < WORD_COUNT) indexes.add(getRandomIndex(words.length));
  return [...indexes].map((index) => words[index]).join(' ');
}
