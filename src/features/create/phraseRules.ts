import { LIMITS } from '@/services/generated/constants';
import { normalizePhrase } from '@/utils/phrase';
import { countCharacters } from '@/utils/text';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const HAN_CHARACTERS = /\p{Script=Han}/gu;
const HAN_WITH_SPACES = / ?(\p{Script=Han}) ?/gu;

// A phrase with fewer words than a suggestion needs this many characters to be hard to guess.
const STRONG_WORD_COUNT = 4;
const STRONG_LENGTH = 20;
const MIN_DISTINCT_CHARACTER_COUNT = 6;

/** Keyboard runs and sayings that a guesser tries first, without spaces or punctuation. */
const COMMON_FRAGMENTS = [
  '12345',
  'abcdef',
  'qwerty',
  'asdfg',
  'password1',
  'mypassword',
  'onetwothree',
  'iloveyou',
  'letmein',
  'helloworld',
  'opensesame',
  'thisisatest',
  'happybirthday',
  'happynewyear',
  'merrychristmas',
  'quickbrownfox',
  'tobeornottobe',
  'correcthorsebattery',
  'maytheforce',
  'onceuponatime',
  '一二三四',
  '我爱你',
  '生日快乐',
  '新年快乐',
  '恭喜发财',
  '芝麻开门',
  '好好学习',
  '床前明月光',
];

/** Measures the phrase as the server will after its own normalization. */
function measurePhrase(phrase: string): { text: string; length: number; wordCount: number } {
  const text = normalizePhrase(phrase.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC'))
    .replace(HAN_WITH_SPACES, '$1')
    .replace(/[ .。]+$/, '');
  const hanCount = text.match(HAN_CHARACTERS)?.length ?? 0;
  const spacedWords = text.replace(HAN_CHARACTERS, ' ').split(' ').filter(Boolean);

  return {
    text,
    length: countCharacters(text),
    wordCount: spacedWords.length + Math.floor(hanCount / 2),
  };
}

export function isValidPhrase(phrase: string): boolean {
  const { length, wordCount } = measurePhrase(phrase);
  if (length > LIMITS.phraseAbsoluteMaxLength) return false;

  return (
    (wordCount >= LIMITS.phraseMinWords && wordCount <= LIMITS.phraseMaxWords) ||
    (length >= LIMITS.phraseMinLength && length <= LIMITS.phraseMaxLength)
  );
}

/** Whether the phrase is short, repetitive or common enough for a stranger to guess. */
export function isWeakPhrase(phrase: string): boolean {
  const { text, length, wordCount } = measurePhrase(phrase);
  const words = text.split(' ');
  const letters = text.replace(/[\s,.!?'’_-]/g, '');

  return (
    (wordCount < STRONG_WORD_COUNT && length < STRONG_LENGTH) ||
    new Set(words).size <= words.length / 2 ||
    new Set(letters).size < MIN_DISTINCT_CHARACTER_COUNT ||
    COMMON_FRAGMENTS.some((fragment) => letters.includes(fragment))
  );
}
