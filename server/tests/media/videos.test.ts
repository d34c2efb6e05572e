import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { expect, test } from 'vitest';

import { renderVideo } from '../../dev/seed/renderVideo.js';
import { createJpeg } from '../fixtures/images.js';
import { createVideo, renameBoxes, VIDEO_LOCATION } from '../fixtures/videos.js';
import { uploadToNewServer } from '../support/media.js';

function openVideo(content: Buffer) {
  return new Input({ source: new BufferSource(content), formats: ALL_FORMATS });
}

test.each(['mp4', 'mov'])('serves a %s video as MP4', async (container) => {
  const { response } = await uploadToNewServer(await createVideo({ container }));

  expect(response.body).toMatchObject({
    mime: 'video/mp4',
    width: 32,
    height: 16,
    durationSec: 2,
    previewUrl: null,
  });
});

test('keeps a WebM video as WebM', async () => {
  const { response } = await uploadToNewServer(await renderVideo(await createJpeg(), 3));

  expect(response.body).toMatchObject({ mime: 'video/webm', width: 640, height: 360 });
});

test.each(['mp4', 'mov'])('removes the location from a %s video', async (container) => {
  const video = await createVideo({ container });
  expect(video.includes(VIDEO_LOCATION)).toBe(true);

  const { downloadFile } = await uploadToNewServer(video);

  const served = await downloadFile();
  expect([served.includes('mdat'), served.includes(VIDEO_LOCATION)]).toEqual([true, false]);
});

test('moves the index before the media data', async () => {
  const { downloadFile } = await uploadToNewServer(await createVideo());

  const boxTypes = (await downloadFile()).toString('latin1').match(/moov|mdat/g);
  expect(boxTypes).toEqual(['moov', 'mdat']);
});

test('keeps the rotation and reports the displayed size', async () => {
  const { response, downloadFile } = await uploadToNewServer(await createVideo({ rotation: 90 }));

  const track = await openVideo(await downloadFile()).getPrimaryVideoTrack();
  expect(await track.getRotation()).toBe(90);
  expect(response.body).toMatchObject({ width: 16, height: 32 });
});

test('keeps the audio track', async () => {
  const { downloadFile } = await uploadToNewServer(await createVideo({ audioTrackCount: 1 }));

  const track = await openVideo(await downloadFile()).getPrimaryAudioTrack();
  expect(await track.getCodec()).toBe('aac');
});

test.each([1, 2])(
  'refuses a video when one of %i audio tracks cannot be copied',
  async (audioTrackCount) => {
    const video = renameBoxes(await createVideo({ audioTrackCount }), {
      mp4a: 'samr',
      esds: 'damr',
    });

    const { response } = await uploadToNewServer(video);

    expect([response.status, response.body.code]).toEqual([422, 'unsupported_codec']);
  },
);

test('keeps the stereo track of an iPhone video that also has spatial audio', async () => {
  const video = renameBoxes(await createVideo({ audioTrackCount: 2 }), {
    mp4a: 'apac',
    esds: 'dapa',
  });

  const { downloadFile } = await uploadToNewServer(video);

  const tracks = await openVideo(await downloadFile()).getAudioTracks();
  expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['aac']);
});

test('refuses a video codec that phones cannot play', async () => {
  const video = renameBoxes(await createVideo(), { avc1: 'mjpa', avcC: 'free' });

  const { response } = await uploadToNewServer(video);

  expect([response.status, response.body.code]).toEqual([422, 'unsupported_codec']);
});

test.each([300, 300.2])('accepts a video of %d seconds', async (durationSec) => {
  const { response } = await uploadToNewServer(await createVideo({ durationSec }));

  expect(response.status).toBe(201);
});

test('refuses a video of 301 seconds', async () => {
  const { response } = await uploadToNewServer(await createVideo({ durationSec: 301 }));

  expect([response.status, response.body.code]).toEqual([422, 'video_too_long']);
});

test('survives an index that declares four billion frames', async () => {
  const video = await createVideo();
  video.writeUInt32BE(0xffff_ffff, video.lastIndexOf('stts') + 12);
  video.writeUInt32BE(0xffff_ffff, video.lastIndexOf('stsz') + 12);

  const { server } = await uploadToNewServer(video);

  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});
