import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildTextSegment, getTimestampInHours } from '../factories';
import { setIsOnline } from '../mocks/expoNetwork';
import { advanceClock, createOwnerServer } from '../ownerSetup';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const FAILURE_TITLE = 'Kept on this phone';

async function renderBoardEditor(overrides = {}) {
  const { server, user, insertOwnItem } = createOwnerServer();
  const segments = ['Welcome', 'Parking'].map(buildTextSegment);
  const record = insertOwnItem({ kind: 'board', title: 'Cabin guide', segments, ...overrides });
  const url = `/items/${record.item.id}/edit`;
  const view = await renderApp({ server, user, url });
  await screen.findByText('All changes saved');

  return {
    ...view,
    record,
    url,
    listSavedTexts: () => record.item.segments.map(({ text }) => text),
  };
}

async function submitText(text) {
  fireEvent.changeText(await screen.findByLabelText('Your text'), text);
  await pressButton('Done');
}

async function editText(currentText, text) {
  await pressButton(`Edit Text: ${currentText}`);
  await submitText(text);
}

function editOnOtherPhone(record, index, text) {
  const { version, segments } = record.item;
  record.item = {
    ...record.item,
    version: version + 1,
    segments: segments.with(index, { ...segments[index], text }),
  };
}

/** The server applies the next request, and its response never arrives. */
function dropNextResponse({ handlers }, operationId) {
  const handleRequest = handlers[operationId];
  handlers[operationId] = (request) => {
    handlers[operationId] = handleRequest;
    handleRequest(request);
    throw new Error('Network Error');
  };
}

function waitForStoredEditCount(editCount) {
  return waitFor(async () => {
    const edits = JSON.parse(await AsyncStorage.getItem('sayso:boardEdits'));
    expect(Object.keys(edits)).toHaveLength(editCount);
  });
}

/** Leaves the edit "Hello" stored on the phone, closes the app, and returns what restarts it. */
async function storeOfflineEdit() {
  const view = await renderBoardEditor();
  view.server.setOffline(true);
  await editText('Welcome', 'Hello');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('sayso:boardEdits')).toContain('Hello'),
  );
  view.unmount();
  return view;
}

describe('saving', () => {
  test('saves a completed change with one request', async () => {
    const { server, listSavedTexts } = await renderBoardEditor();

    await editText('Welcome', 'Hello');

    await screen.findByText('All changes saved');
    expect(listSavedTexts()).toEqual(['Hello', 'Parking']);
    expect(server.getRequests('replaceSegments')).toHaveLength(1);
  });

  test('saves an offline change when the connection returns', async () => {
    const { server, listSavedTexts } = await renderBoardEditor();
    server.setOffline(true);
    act(() => setIsOnline(false));
    await editText('Welcome', 'Hello');
    await screen.findByText(FAILURE_TITLE);

    server.setOffline(false);
    act(() => setIsOnline(true));

    await screen.findByText('All changes saved');
    expect(listSavedTexts()).toEqual(['Hello', 'Parking']);
  });

  test('saves a change that follows a lost response without a conflict', async () => {
    const { server, listSavedTexts } = await renderBoardEditor();
    dropNextResponse(server, 'replaceSegments');
    await editText('Welcome', 'Hello');
    await screen.findByText(FAILURE_TITLE);

    await editText('Hello', 'Welcome');

    await screen.findByText('All changes saved');
    expect(listSavedTexts()).toEqual(['Welcome', 'Parking']);
  });

  test('saves a text change while a file has failed to upload', async () => {
    const { server, listSavedTexts } = await renderBoardEditor();
    server.failNextRequest('uploadMedia', 507, 'storage_full');
    await pressButton('Add PDF');
    await screen.findByText('A file isn’t saved');

    await editText('Welcome', 'Hello');

    await waitFor(() => expect(listSavedTexts()).toEqual(['Hello', 'Parking']));
  });

  test('does not report a file as saved while it is uploading', async () => {
    const { server } = await renderBoardEditor();
    server.handlers.uploadMedia = () => new Promise(() => {});

    await pressButton('Add PDF');

    expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  });

  test('adds a file to the Board once it has been uploaded', async () => {
    const { record } = await renderBoardEditor();

    await pressButton('Add PDF');

    await waitFor(() => expect(record.item.segments.at(-1).type).toBe('pdf'));
  });
});

describe('after a restart', () => {
  test('saves a stored edit without the editor being opened', async () => {
    const { server, dependencies, listSavedTexts } = await storeOfflineEdit();
    server.setOffline(false);

    await renderApp({ server, dependencies });

    await waitFor(() => expect(listSavedTexts()).toEqual(['Hello', 'Parking']));
  });

  test('shows a stored edit while still offline', async () => {
    const { server, dependencies, url } = await storeOfflineEdit();

    await renderApp({ server, dependencies, url });

    expect(await screen.findByRole('button', { name: 'Edit Text: Hello' })).toBeOnTheScreen();
  });

  test('does not show a stored edit to another account', async () => {
    const { server, url } = await storeOfflineEdit();

    await renderApp({ server, user: server.insertUser(), url });

    await screen.findByText('You’re offline');
    expect(screen.queryByRole('button', { name: 'Edit Text: Hello' })).toBeNull();
  });

  test('drops the stored edit of a Board that was deleted', async () => {
    const { server, dependencies } = await storeOfflineEdit();
    server.setOffline(false);
    server.state.items.length = 0;

    await renderApp({ server, dependencies });

    await waitForStoredEditCount(0);
  });
});

describe('when another phone has saved first', () => {
  test('applies the edit to the latest version on request', async () => {
    const { record, listSavedTexts } = await renderBoardEditor();
    editOnOtherPhone(record, 1, 'No parking');
    await editText('Welcome', 'Hello');

    await pressButton('Apply my changes');

    await screen.findByText('All changes saved');
    expect(listSavedTexts()).toEqual(['Hello', 'No parking']);
  });

  test('withdraws the notice of two versions once one is deleted', async () => {
    const { record } = await renderBoardEditor();
    editOnOtherPhone(record, 0, 'Come in');
    await editText('Welcome', 'Hello');
    await pressButton('Apply my changes');
    await screen.findByText('Both versions were kept');

    await pressButton('Delete Text, part 1');
    await pressButton('Delete');

    await screen.findByText('All changes saved');
    expect(screen.queryByText('Both versions were kept')).toBeNull();
  });

  test('shows the latest version once the edit is discarded', async () => {
    const { record } = await renderBoardEditor();
    editOnOtherPhone(record, 0, 'Come in');
    await editText('Welcome', 'Hello');

    await pressButton('Discard mine');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Edit Text: Come in' })).toBeOnTheScreen();
  });

  test('does not let an open form overwrite a change that arrived meanwhile', async () => {
    const { server, record, listSavedTexts } = await renderBoardEditor();
    await pressButton('Edit Text: Welcome');
    editOnOtherPhone(record, 0, 'Come in');
    advanceClock(1);
    for (const isOnline of [false, true]) act(() => setIsOnline(isOnline));
    await waitFor(() => expect(server.getRequests('getItem')).toHaveLength(2));

    await submitText('Hello');
    await pressButton('Apply my changes');

    await screen.findByText('All changes saved');
    expect(listSavedTexts()).toEqual(['Come in', 'Hello', 'Parking']);
  });
});

describe('when a merge leaves 31 segments', () => {
  async function mergeBeyondLimit() {
    const texts = Array.from({ length: 30 }, (_text, index) => `Rule ${index + 1}`);
    const view = await renderBoardEditor({ segments: texts.map(buildTextSegment) });
    editOnOtherPhone(view.record, 0, 'Come in');
    await editText('Rule 1', 'Hello');
    await pressButton('Apply my changes');
    return view;
  }

  test('says how many to delete', async () => {
    await mergeBeyondLimit();

    expect(
      await screen.findByText('A Board holds up to 30 parts. Delete 1 to save it.'),
    ).toBeOnTheScreen();
  });

  test('saves once one has been deleted', async () => {
    const { listSavedTexts } = await mergeBeyondLimit();

    await pressButton('Delete Text, part 1');
    await pressButton('Delete');

    await screen.findByText('All changes saved');
    expect(listSavedTexts().slice(0, 2)).toEqual(['Hello', 'Rule 2']);
  });
});

test('refuses to edit a Post', async () => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const { item } = insertOwnItem({ kind: 'post' });

  await renderApp({ server, user, url: `/items/${item.id}/edit` });

  expect(await screen.findByText('This can’t be edited')).toBeOnTheScreen();
});

describe('Extend', () => {
  const expiresAt = '2099-01-14T13:41:00.000Z';
  const originalCreatedAt = '2099-01-10T13:41:00.000Z';

  test('adds the chosen time', async () => {
    const { record } = await renderBoardEditor({ originalCreatedAt, expiresAt });

    await pressButton('Extend');
    await userEvent.press(await screen.findByRole('radio', { name: /\+24 hours/ }));
    await pressButton('Extend');

    await screen.findByText(/^Live until/);
    expect(record.item.expiresAt).toBe('2099-01-15T13:41:00.000Z');
  });

  test('adds the time once when it is repeated after a lost response', async () => {
    const { server, record } = await renderBoardEditor({ originalCreatedAt, expiresAt });
    dropNextResponse(server, 'extendBoard');
    await pressButton('Extend');
    await screen.findByText('4 of 30 days used');
    await pressButton('Extend');
    await screen.findByText('You’re offline');

    await pressButton('Extend');

    await screen.findByText(/^Live until/);
    expect(record.item.expiresAt).toBe('2099-01-17T13:41:00.000Z');
  });

  test('is disabled at the cap, with the reason', async () => {
    await renderBoardEditor({ originalCreatedAt, expiresAt: '2099-02-09T13:41:00.000Z' });

    expect(screen.getByRole('button', { name: 'Extend' })).toBeDisabled();
    expect(screen.getByText(/^Boards last up to 30 days/)).toBeOnTheScreen();
  });
});

test('deletes the Board in place of its last segment, after asking', async () => {
  const { server, getPathname } = await renderBoardEditor({
    segments: [buildTextSegment('Welcome')],
  });

  await pressButton('Delete Text, part 1');
  await screen.findByText(/^A Board needs at least one part/);
  await pressButton('Delete now');

  await waitFor(() => expect(getPathname()).toBe('/my-items'));
  expect(server.state.items).toEqual([]);
});

test('closes the editor of a Board that expires', async () => {
  await renderBoardEditor({ expiresAt: getTimestampInHours(0.25) });

  advanceClock(20);

  expect(
    await screen.findByText('Nothing found or expired.', {}, { timeout: 5000 }),
  ).toBeOnTheScreen();
});
