import { parseYoutubeLink } from '@/features/segments/editor/youtubeLink';

test.each([
  'https://www.youtube.com/watch?v=aqz-KE-bpKQ',
  'http://m.youtube.com/watch?feature=share&v=aqz-KE-bpKQ&list=PL1',
  'https://music.youtube.com/watch?v=aqz-KE-bpKQ',
  'youtu.be/aqz-KE-bpKQ?si=Ab12',
  'YouTube.com/shorts/aqz-KE-bpKQ/',
  'www.youtube.com/live/aqz-KE-bpKQ',
  'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ',
  ' https://youtu.be/aqz-KE-bpKQ\n',
  'Watch this: https://youtu.be/aqz-KE-bpKQ.',
  '看看这个https://youtu.be/aqz-KE-bpKQ，很好看',
])('finds the video id in %j', (link) => {
  expect(parseYoutubeLink(link)).toEqual({ youtubeId: 'aqz-KE-bpKQ', startSec: null });
});

test.each([
  ['?t=90', 90],
  ['?t=90s', 90],
  ['?t=1h2m3s', 3723],
  ['?start=15', 15],
  ['#t=2m', 120],
  ['?t=soon', null],
  ['?t=99999999999', null],
])('reads the start time %s as %s', (suffix, startSec) => {
  expect(parseYoutubeLink(`youtu.be/aqz-KE-bpKQ${suffix}`).startSec).toBe(startSec);
});

test.each([
  'aqz-KE-bpKQ',
  'https://youtu.be/aqz-KE-bpK',
  'https://youtu.be/aqz-KE-bpKQQ',
  'https://www.youtube.com/@lakeside',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://notyoutube.com/watch?v=aqz-KE-bpKQ',
  'https://youtube.com.example.com/watch?v=aqz-KE-bpKQ',
  'https://example.com/youtu.be/aqz-KE-bpKQ',
])('refuses %s', (link) => {
  expect(parseYoutubeLink(link)).toBeNull();
});
