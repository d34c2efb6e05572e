import { createItemLink, parseItemLink } from '@/utils/itemLink';

test('puts the encoded phrase in the fragment', () => {
  expect(createItemLink('blue river seven')).toBe('sayso://open#blue%20river%20seven');
});

test.each(['蓝色 河流 七号', '100% #1 a/b?c=d&e', 'mum’s big day 🎂'])(
  'reads back %s',
  (phrase) => {
    expect(parseItemLink(createItemLink(phrase))).toBe(phrase);
  },
);

test.each(['https://example.com/open#blue', 'sayso://open#', 'sayso://discover', 'blue river'])(
  'finds no phrase in %s',
  (text) => {
    expect(parseItemLink(text)).toBeNull();
  },
);
