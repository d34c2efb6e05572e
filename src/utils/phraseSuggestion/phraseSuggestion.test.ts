import { getRandomValues } from 'expo-crypto';

import { suggestPhrase } from '.';
import { CHINESE_WORDS } from './wordListChinese';
import { ENGLISH_WORDS } from './wordListEnglish';

function queueRandomValues(values: number[]) {
  for (const value of values) {
    jest.mocked(getRandomValues).mockReturnValueOnce(Uint32Array.of(value));
  }
}

test('takes four English words from the cryptographic source', () => {
  queueRandomValues([0, 1, 2, 3]);

  const phrase = suggestPhrase('en');

  expect(phrase).toBe('abacus abdomen abdominal abide');
});

test('suggests four two-character words in Chinese', () => {
  const phrase = suggestPhrase('zh');

  expect(phrase).toMatch(/^\p{Script=Han}{2}( \p{Script=Han}{2}){3}$/u);
});

test('discards a random value that would bias the choice', () => {
  queueRandomValues([2 ** 32 - 1, 0, 1, 2, 3]);

  const phrase = suggestPhrase('zh');

  expect(phrase).toBe('天空 太阳 月亮 星星');
});

test('never repeats a word', () => {
  queueRandomValues([0, 0, 1, 1, 2, 3]);

  const phrase = suggestPhrase('zh');

  expect(phrase).toBe('天空 太阳 月亮 星星');
});

test('has only plain lowercase words in the English list', () => {
  expect(ENGLISH_WORDS.filter((word) => !/^[a-z]+$/.test(word))).toEqual([]);
});

test.each(['racism', 'imbecile', 'rectal'])('leaves "%s" out of the English list', (word) => {
  expect(ENGLISH_WORDS).not.toContain(word);
});

test('has only words of two Han characters in the Chinese list', () => {
  expect(CHINESE_WORDS.filter((word) => !/^\p{Script=Han}{2}$/u.test(word))).toEqual([]);
});

test.each([
  ['English', 7500, ENGLISH_WORDS],
  ['Chinese', 2000, CHINESE_WORDS],
])('the %s list has at least %d words, all distinct', (_language, minCount, words) => {
  expect(words.length).toBeGreaterThanOrEqual(minCount);
  expect(new Set(words).size).toBe(words.length);
});
