import { splitLinks } from '@/features/segments/view/splitLinks';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['http://www.example.com']],
  ['地图在https://example.com/map，然后左转。', ['https://example.com/map']],
  ['网址：https://example.com/地图。', ['https://example.com/地图']],
  ['访问example.com查看', ['http://example.com']],
  ['Write to mara@example.com', ['mailto:mara@example.com']],
  ['javascript:alert(1) file:///etc/hosts tel:123', []],
])('finds the links of %s', (text, expectedUrls) => {
  const parts = splitLinks(text);

  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
