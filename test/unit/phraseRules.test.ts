import { isValidPhrase, isWeakPhrase } from '@/features/create/phraseRules';

test.each([
  ['3 short words', 'a b c'],
  ['12 characters in one word', 'lakesidecabi'],
  ['9 words within 64 characters', 'a b c d e f g h i'],
  ['8 words over 64 characters', 'abcdefghij '.repeat(8)],
  ['six Han characters', '蓝色河流七号'],
  ['64 emoji', '🌊'.repeat(64)],
])('accepts %s', (_description, phrase) => {
  expect(isValidPhrase(phrase)).toBe(true);
});

test.each([
  ['2 words of 11 characters', 'blue rivers'],
  ['padding around a short phrase', '  blue    rivers  '],
  ['a trailing full stop as the 12th character', 'blue rivers.'],
  ['a zero-width space as the 12th character', 'blue\u200B rivers'],
  ['five spaced Han characters', '蓝 色 河 流 七'],
  ['65 characters in one word', 'a'.repeat(65)],
  ['3 words over 256 characters', `a b ${'c'.repeat(253)}`],
])('refuses %s', (_description, phrase) => {
  expect(isValidPhrase(phrase)).toBe(false);
});

test.each([
  'my old cat',
  'Happy Birthday, dear Anna',
  'ha ha ha ha',
  'lakeside lakeside lakeside',
  '1 2 3 4 5 6',
  '祝你生日快乐每一天',
])('warns about %s', (phrase) => {
  expect(isWeakPhrase(phrase)).toBe(true);
});

test.each(['amber river maple lantern', '山间 小路 清晨 月亮'])(
  'does not warn about %s',
  (phrase) => {
    expect(isWeakPhrase(phrase)).toBe(false);
  },
);
