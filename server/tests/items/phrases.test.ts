import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getPhraseHint,
  hashPhrase,
  normalizePhrase,
  validatePhrase,
} from '../../src/services/phrases.js';

// These values are a storage format: a change makes the phrases of live items stop working.
test.each([
  ['case and spacing', ' Blue  River seven ', 'blue river seven'],
  ['a trailing full stop', 'blue river seven.', 'blue river seven'],
  ['a trailing full stop and a space', 'blue river seven . ', 'blue river seven'],
  ['a trailing ellipsis', 'blue river seven…', 'blue river seven'],
  ['a trailing Chinese full stop', '蓝色河流七号。', '蓝色河流七号'],
  ['full-width letters', 'ｂｌｕｅ　ｒｉｖｅｒ　ｓｅｖｅｎ', 'blue river seven'],
  ['a curly apostrophe', 'Mum’s big day', "mum's big day"],
  ['curly double quotes', 'the “big” day', 'the "big" day'],
  ['a combining accent', 'cafe\u0301 au lait', 'caf\u00E9 au lait'],
  ['spaces between Han characters', '蓝色 河流 七号', '蓝色河流七号'],
  ['spaces between Han and Latin', '蓝色 river 七号', '蓝色river七号'],
  ['zero-width characters', '\uFEFFblue\u200B river\u200D seven\u2060', 'blue river seven'],
  ['direction marks', '\u202Ablue river seven\u202C', 'blue river seven'],
  ['an emoji variation selector', 'i \u2764\uFE0F rivers', 'i \u2764 rivers'],
  ['line breaks, tabs and no-break spaces', 'blue\triver\u00A0seven\r\n', 'blue river seven'],
  ['nothing in inner punctuation', 'st. john-smith, 7!', 'st. john-smith, 7!'],
])('normalizes %s', (_name, phrase, expected) => {
  expect(normalizePhrase(phrase)).toBe(expected);
});

test('normalizing a normalized phrase changes nothing', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (phrase) => {
    const normalizedPhrase = normalizePhrase(phrase);

    expect(normalizePhrase(normalizedPhrase)).toBe(normalizedPhrase);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('hashes a phrase with HMAC-SHA256 over UTF-8', () => {
  expect(hashPhrase('key', '蓝色 river').toString('hex')).toBe(
    'bf3e231ca997745432839b2377cb0272f2e5864756cd6a6c55856934b6329080',
  );
});

test('takes two code points as the hint', () => {
  expect(getPhraseHint('🎉𠮷 party')).toBe('🎉𠮷');
});

test.each([
  ['3 short words', 'a b c'],
  ['12 characters in one word', 'a'.repeat(12)],
  ['64 characters in one word', 'a'.repeat(64)],
  ['64 astral characters', '🎉'.repeat(64)],
  ['9 words within 64 characters', 'a b c d e f g h i'],
  ['8 words of 256 characters', `a a a a a a a ${'a'.repeat(242)}`],
  ['6 Han characters', '蓝色河流七号'],
  ['4 Han characters and a word', '蓝色river七号'],
])('accepts %s', (_name, phrase) => {
  expect(() => validatePhrase(phrase)).not.toThrow();
});

test.each([
  ['2 words of 11 characters', 'blue rivers'],
  ['65 characters in one word', 'a'.repeat(65)],
  ['9 words of 65 characters', `a a a a a a a a ${'a'.repeat(49)}`],
  ['8 words of 257 characters', `a a a a a a a ${'a'.repeat(243)}`],
  ['5 Han characters', '蓝色河流七'],
  ['an empty phrase', ''],
])('refuses %s', (_name, phrase) => {
  expect(() => validatePhrase(phrase)).toThrow('must have 3 to 8 words or 12 to 64 characters');
});
