import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { buildAuthor } from '../factories';
import { buildPickedPhoto } from '../fakes/pickedFiles';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import { fillFields, pressButton, returnToForeground } from '../userActions';

async function renderProfile(userOverrides = {}) {
  const server = createFakeServer();
  const app = await renderApp({ server, user: server.insertUser(userOverrides), url: '/profile' });
  return { ...app, account: server.state.accounts[0] };
}

function selectOption(name) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

describe('display name', () => {
  test('shows the trimmed name after saving', async () => {
    await renderProfile();
    await pressButton('Edit name');
    await screen.findByLabelText('Display name');

    fillFields({ 'Display name': '  林晓雨 ' });
    await pressButton('Save');

    expect(await screen.findByText('林晓雨')).toBeOnTheScreen();
  });

  test('keeps the typed name when saving fails', async () => {
    const { server } = await renderProfile();
    await pressButton('Edit name');
    await screen.findByLabelText('Display name');
    server.setOffline(true);

    fillFields({ 'Display name': 'Ann Okafor' });
    await pressButton('Save');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ann Okafor');
  });
});

describe('avatar', () => {
  test('uploads the picked photo', async () => {
    await renderProfile();

    await pressButton('Add a profile photo');

    expect(await screen.findByRole('button', { name: 'Change profile photo' })).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderProfile({ avatarUrl: '/media/1/full.webp' });

    await pressButton('Change profile photo');
    await pressButton('Remove photo');

    expect(await screen.findByRole('button', { name: 'Add a profile photo' })).toBeOnTheScreen();
  });

  test('refuses a photo over 15 MB without uploading it', async () => {
    const { server, dependencies } = await renderProfile();
    const files = [buildPickedPhoto({ bytes: 15_728_641 })];
    dependencies.mediaPicker.pickAvatar.mockResolvedValue({ status: 'picked', files });

    await pressButton('Add a profile photo');

    expect(await screen.findByText(/That photo is over 15 MB/)).toBeOnTheScreen();
    expect(server.getRequests('uploadAvatar')).toEqual([]);
  });

  test('links to the system settings when photo access is denied', async () => {
    const { dependencies } = await renderProfile();
    dependencies.mediaPicker.pickAvatar.mockResolvedValue({ status: 'permission-denied' });

    await pressButton('Add a profile photo');
    await pressButton('Open settings');

    expect(dependencies.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('preferences', () => {
  test('the theme also sets the native appearance', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({ url: '/profile' });

    await selectOption('Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('the language changes the interface while signed out', async () => {
    await renderApp({ url: '/profile' });

    await selectOption('中文');

    expect(await screen.findByText('隐私政策')).toBeOnTheScreen();
  });

  test('the language is sent to the server for mail', async () => {
    const { account } = await renderProfile();

    await selectOption('中文');

    await waitFor(() => expect(account.user.language).toBe('zh'));
  });

  test('a language chosen offline reaches the server later', async () => {
    const { server, account } = await renderProfile();
    server.setOffline(true);
    await selectOption('中文');

    server.setOffline(false);
    await returnToForeground();

    await waitFor(() => expect(account.user.language).toBe('zh'));
  });
});

describe('password', () => {
  async function changePassword(currentPassword) {
    await pressButton('Change password');
    fillFields({ 'Current password': currentPassword, 'New password': 'a new long password' });
    await pressButton('Save password');
  }

  test('changes with the current password', async () => {
    const { account } = await renderProfile();

    await changePassword(FAKE_PASSWORD);

    await screen.findByText('Password changed');
    expect(account.password).toBe('a new long password');
  });

  test('shows a wrong current password under its field', async () => {
    await renderProfile();

    await changePassword('not the password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('is not offered to an account that has none', async () => {
    await renderProfile({ hasPassword: false });

    expect(screen.queryByText('Change password')).toBeNull();
  });
});

test('hides Admin review from an ordinary user', async () => {
  await renderProfile({ role: 'user' });

  expect(screen.queryByText('Admin review')).toBeNull();
});

test('leads an admin to Admin review', async () => {
  await renderProfile({ role: 'admin' });

  await pressButton('Admin review');

  expect(screen).toHavePathname('/admin');
});

test('unblocks an author while signed out', async () => {
  const author = buildAuthor();
  await renderApp({ url: '/profile', storedState: { blockedAuthors: { [author.id]: author } } });
  await pressButton(/Blocked authors/);

  await pressButton('Unblock');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test.each(['/legal/privacy', '/legal/terms'])(
  '%s shows the configured contact address',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('help@sayso.test')).toBeOnTheScreen();
  },
);
