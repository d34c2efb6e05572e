import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildTextSegment } from '../factories';
import { videoPlayers } from '../mocks/expoVideo';
import { buildMediaSegment, renderViewer, setViewableSegments } from '../viewerFixtures';

function buildPhotos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMediaSegment('photo', { url: `/full-${index}`, previewUrl: `/preview-${index}` }),
  );
}

function listRequestedPaths(testID: string) {
  return screen
    .getAllByTestId(testID)
    .flatMap((image) => image.props.source)
    .map(({ uri }) => new URL(uri).pathname);
}

function finishFirstPhoto(event: 'load' | 'error') {
  fireEvent(screen.getAllByTestId('photo-preview')[0], event, { nativeEvent: {} });
}

test('opens a link in a text', async () => {
  await renderViewer({ segments: [buildTextSegment('Menu: example.com/menu.')] });

  await userEvent.press(screen.getByRole('link', { name: 'example.com/menu' }));

  expect(Linking.openURL).toHaveBeenCalledWith('http://example.com/menu');
});

test('copies the value of a table row on tap', async () => {
  await renderViewer({ segments: [{ id: 'a', type: 'table', rows: [['Wi-Fi', 'Lakeside-5G']] }] });

  await userEvent.press(screen.getByText('Wi-Fi'));

  expect(setStringAsync).toHaveBeenCalledWith('Lakeside-5G');
});

test('opens a YouTube video externally at its start time', async () => {
  const video = { youtubeId: 'aqz-KE-bpKQ', startSec: 42, youtubeTitle: null, thumbUrl: '' };
  await renderViewer({ segments: [{ id: 'a', type: 'youtube', ...video }] });

  await userEvent.press(screen.getByText('YouTube video'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=aqz-KE-bpKQ&t=42s');
});

test('shows the first screen without rendering the segments far below it', async () => {
  const table = { id: 'a', type: 'table', rows: Array(50).fill(['Day', 'Rest']) };

  await renderViewer({ segments: [table, buildTextSegment('Far below')] });

  expect(screen.queryByText('Far below')).toBeNull();
});

describe('photos', () => {
  test('downloads the first photo on screen before the others', async () => {
    const segments = buildPhotos(3);
    await renderViewer({ segments });

    setViewableSegments(segments.slice(0, 2));

    expect(listRequestedPaths('photo-preview')).toEqual(['/preview-0']);
  });

  test('does not download an off-screen photo', async () => {
    const segments = buildPhotos(3);
    await renderViewer({ segments });
    setViewableSegments(segments.slice(0, 2));

    finishFirstPhoto('load');

    expect(listRequestedPaths('photo-preview')).toEqual(['/preview-0', '/preview-1']);
  });

  test('keeps a scrolling screenshot at its own aspect ratio', async () => {
    await renderViewer({ segments: [buildMediaSegment('photo', { width: 1000, height: 8000 })] });

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toHaveStyle({
      width: '100%',
      aspectRatio: 0.125,
    });
  });

  test('requests a failed photo again on Retry', async () => {
    const segments = buildPhotos(1);
    await renderViewer({ segments });
    setViewableSegments(segments);
    finishFirstPhoto('error');

    await userEvent.press(screen.getByText('This photo didn’t load'));

    expect(listRequestedPaths('photo-preview')).toEqual(['/preview-0']);
  });

  test('downloads only the tapped photo at full size', async () => {
    await renderViewer({ segments: buildPhotos(3) });

    await userEvent.press(screen.getByRole('button', { name: 'Photo 2 of 3' }));

    expect(listRequestedPaths('full-photo')).toEqual(['/full-1']);
  });
});

describe('videos', () => {
  async function renderVisibleVideo() {
    const segments = [buildMediaSegment('video', { durationSec: 42 })];
    await renderViewer({ segments });
    setViewableSegments(segments);
  }

  test('does not download an off-screen video', async () => {
    await renderViewer({ segments: [buildMediaSegment('video', { durationSec: 42 })] });

    expect(screen.getByText('0:42')).toBeOnTheScreen();
    expect(videoPlayers).toEqual([]);
  });

  test('plays inline on tap', async () => {
    await renderVisibleVideo();

    await userEvent.press(screen.getByRole('button', { name: 'Play video' }));

    expect(videoPlayers[0].playing).toBe(true);
  });

  test('pauses when it scrolls off screen', async () => {
    await renderVisibleVideo();
    await userEvent.press(screen.getByRole('button', { name: 'Play video' }));

    setViewableSegments([]);

    expect(videoPlayers[0].playing).toBe(false);
  });

  test('creates a new player on Retry after a failure', async () => {
    await renderVisibleVideo();
    act(() => videoPlayers[0].setStatus('error'));

    await userEvent.press(screen.getByText('This video didn’t play'));

    expect(videoPlayers).toHaveLength(2);
  });
});

describe('PDFs', () => {
  const pdf = buildMediaSegment('pdf', {
    url: '/guide',
    pageName: '入住指南.pdf',
    bytes: 2_516_582,
  });

  test('opens in the system viewer under its own name', async () => {
    const { dependencies, record } = await renderViewer({ segments: [pdf] });

    await userEvent.press(screen.getByText('PDF · 2.4 MB'));

    expect(dependencies.pdfViewer.openPdf).toHaveBeenCalledWith({
      itemId: record.item.id,
      url: 'https://api.sayso.test/guide',
      name: '入住指南.pdf',
    });
  });

  test('says so when the download fails', async () => {
    const { dependencies } = await renderViewer({ segments: [pdf] });
    jest.mocked(dependencies.pdfViewer.openPdf).mockRejectedValue(new Error('offline'));

    await userEvent.press(screen.getByText('入住指南.pdf'));

    expect(await screen.findByText('Couldn’t open it. Tap to try again.')).toBeOnTheScreen();
  });
});
