export interface YoutubeVideo {
  youtubeId: string;
  startSec: number | null;
}

// Sharing apps put a sentence around the link, so the link may start after any non-URL character.
const LINK_PATTERN =
  /(?:^|[^\w./@=-])(?:(?:https?:)?\/\/)?(?:(?:www|m|music)\.)?(youtu\.be|youtube(?:-nocookie)?\.com)(\/[\w/?&=#%.+~-]*)/i;
const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
const VIDEO_PATH_PATTERN = /^\/(?:shorts|live|embed|v)\/([^/]+)/;
const START_TIME_PATTERN = /^(?:(\d{1,3})h)?(?:(\d{1,5})m)?(?:(\d{1,7})(?:\.\d+)?s?)?$/;
// These embed paths have 11 characters too, but name a playlist and a channel.
const RESERVED_IDS = ['videoseries', 'live_stream'];

function findVideoId({ hostname, pathname, searchParams }: URL): string | null | undefined {
  if (hostname === 'youtu.be') return pathname.split('/')[1];
  if (/^\/watch\/?$/.test(pathname)) return searchParams.get('v');
  return VIDEO_PATH_PATTERN.exec(pathname)?.[1];
}

function findStartSec({ searchParams, hash }: URL): number | null {
  const time = searchParams.get('t') ?? searchParams.get('start') ?? hash.replace(/^#t=|.*/, '');
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME_PATTERN.exec(time) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) || null;
}

/** Returns the video that `text` links to, or null when it holds no link to a YouTube video. */
export function parseYoutubeLink(text: string): YoutubeVideo | null {
  const [, host, path] = LINK_PATTERN.exec(text) ?? [];
  if (!host || !path) return null;

  const url = new URL(`https://${host.toLowerCase()}${path.replace(/\.+$/, '')}`);
  const youtubeId = findVideoId(url) ?? '';
  if (!VIDEO_ID_PATTERN.test(youtubeId) || RESERVED_IDS.includes(youtubeId)) return null;
  return { youtubeId, startSec: findStartSec(url) };
}

export function createYoutubeLink({ youtubeId, startSec }: YoutubeVideo): string {
  return `https://youtu.be/${youtubeId}${startSec ? `?t=${startSec}` : ''}`;
}

export function getYoutubeThumbnailUrl(youtubeId: string): string {
  return `https://i.ytimg.com/vi/${youtubeId}/hqdefault.jpg`;
}
