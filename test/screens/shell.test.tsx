import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

/** A row without an author makes Discover throw while it renders. */
async function renderCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = createFakeServer();
  server.handlers.listListedPosts = () => ({ items: [{ id: 'post-1' }], nextCursor: null });
  const app = await renderApp({ server, url: '/discover' });
  await screen.findByText('Something went wrong');
  return app;
}

afterEach(() => jest.mocked(console.error).mockRestore?.());

test('leads from an unknown link back to Open', async () => {
  await renderApp({ url: '/no-such-screen' });

  await pressButton('Go to Open');

  expect(await screen.findByLabelText('Key-phrase')).toBeOnTheScreen();
});

test('leads from a crashed screen back to Open', async () => {
  await renderCrashingScreen();

  await pressButton('Go to Open');

  expect(await screen.findByLabelText('Key-phrase')).toBeOnTheScreen();
});

test('reports the crash of a screen', async () => {
  const { dependencies } = await renderCrashingScreen();

  expect(dependencies.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('treats the page of a Wi-Fi login portal as a failed request', async () => {
  const httpAdapter = async (config) => ({ config, status: 200, headers: {}, data: '<html>' });

  await renderApp({ url: '/discover', dependencies: { httpAdapter } });

  expect(
    await screen.findByText('Sayso is unavailable right now. Try again in a moment.'),
  ).toBeOnTheScreen();
});
