import { toSafeFileName } from '@/platform/fileNames';

test.each([
  ['keeps its script', '入住指南.pdf', '入住指南.pdf'],
  ['keeps spaces and URL punctuation', 'Q&A #2 (50%).pdf', 'Q&A #2 (50%).pdf'],
  ['cannot leave its directory', '../../secret.pdf', '_.._secret.pdf'],
  ['cannot end the multipart header', 'a"b\r\nc.pdf', 'a_b__c.pdf'],
  ['has no character that Android rejects in a URI', '[draft] a|b.pdf', '_draft_ a_b.pdf'],
  ['composes accents', 'cafe\u0301.pdf', 'café.pdf'],
  ['is never empty', '..', 'file'],
  ['fits in 255 bytes with its extension', `${'😀'.repeat(99)}.pdf`, `${'😀'.repeat(60)}.pdf`],
])('a safe file name %s', (_rule, name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});
