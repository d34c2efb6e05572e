import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import {
  buildPdf,
  buildText,
  enterText,
  pressButton,
  renderDraft,
  restartApp,
} from '../renderDraft';

function listRowLabels() {
  return screen.queryAllByLabelText(/^Edit /).map(({ props }) => props.accessibilityLabel);
}

test('explains what an account adds while signed out', async () => {
  await renderApp({ url: '/create' });

  expect(screen.getByText('Share anything with a few words')).toBeOnTheScreen();
});

test('does not offer the draft of another account', async () => {
  const app = await renderDraft('/create');
  app.unmount();

  await renderApp({ server: app.server, url: '/create', user: app.server.insertUser() });

  expect(screen.getByRole('button', { name: 'New Post' })).toBeOnTheScreen();
});

test('resumes a draft as the other kind', async () => {
  await renderDraft('/create');

  fireEvent.press(screen.getByRole('radio', { name: /^Board/ }));
  await pressButton('Continue draft');

  expect(await screen.findByRole('heading', { name: 'New Board' })).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Edit Text: Meet at the north gate.']);
});

test('deletes the files of a discarded draft', async () => {
  const { dependencies } = await renderDraft('/create', { segments: [buildPdf()] });

  await pressButton('Discard and start over');
  await pressButton('Discard draft');

  await waitFor(() => expect(dependencies.draftFiles.listPaths()).toEqual([]));
});

test('leads to step 1 when there is no draft', async () => {
  const server = createFakeServer();

  await renderApp({ server, url: '/draft/details', user: server.insertUser() });

  expect(await screen.findByText('Post or Board?')).toBeOnTheScreen();
});

test('restores half-typed text after a restart', async () => {
  const app = await renderDraft('/draft/content');
  await pressButton('Add text');
  await enterText('Your text', 'Bring a blan');

  await restartApp(app, '/draft/content', ['segmentForms', 'Bring a blan']);

  expect(await screen.findByLabelText('Your text')).toHaveDisplayValue('Bring a blan');
});

test('opens a form in its stored format', async () => {
  const server = createFakeServer();
  const { id: userId } = server.insertUser();
  const form = { id: 'new-table', type: 'table', rows: [['Wi-Fi', 'Lakes']] };
  const storedState = { segmentForms: { [userId]: { ownerId: userId, form } } };

  await renderDraft('/draft/content', { server, storedState });

  expect(await screen.findByLabelText('Row 1 value')).toHaveDisplayValue('Lakes');
});

test('keeps typed text when discarding it is cancelled', async () => {
  await renderDraft('/draft/content');
  await pressButton('Add text');
  await enterText('Your text', 'Bring a blanket');

  await pressButton('Close');
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Your text')).toHaveDisplayValue('Bring a blanket');
});

test('replaces an edited segment in its position', async () => {
  await renderDraft('/draft/content', { segments: [buildText('One'), buildText('Two')] });

  await pressButton('Edit Text: One');
  await enterText('Your text', 'Uno');
  await pressButton('Done');

  await waitFor(() => expect(listRowLabels()).toEqual(['Edit Text: Uno', 'Edit Text: Two']));
});

test('refuses text over 5,000 characters without cutting it', async () => {
  await renderDraft('/draft/content');
  await pressButton('Add text');

  await enterText('Your text', '湖'.repeat(5001));

  expect(screen.getByText('5001/5000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('leaves the empty rows out of a table', async () => {
  await renderDraft('/draft/content', { segments: [] });
  await pressButton('Add table');

  await enterText('Row 2 label', 'Wi-Fi');
  await pressButton('Done');

  expect(await screen.findByText('1 row · Wi-Fi')).toBeOnTheScreen();
});

test('adds a row when the keyboard inserts a line break in the last cell', async () => {
  await renderDraft('/draft/content');
  await pressButton('Add table');
  await enterText('Row 3 value', 'Friday');

  await enterText('Row 3 value', 'Friday\n');

  expect(screen.getByText('4 of 50 rows')).toBeOnTheScreen();
});

test('refuses a paste of more than 50 rows, naming the limit', async () => {
  await renderDraft('/draft/content');
  await pressButton('Add table');

  await enterText('Row 1 label', 'a\t1\n'.repeat(51));

  expect(screen.getByText(/That would make 51 rows, and a table holds 50/)).toBeOnTheScreen();
});

test('says that a link to a channel is not valid', async () => {
  await renderDraft('/draft/content');
  await pressButton('Add YouTube link');

  await enterText('YouTube link', 'youtube.com/@lakeside');

  expect(screen.getByText('Not a valid YouTube link.')).toBeOnTheScreen();
});

test('reorders segments without dragging', async () => {
  await renderDraft('/draft/content', { segments: [buildText('One'), buildText('Two')] });

  await pressButton('Reorder');
  await pressButton('Move up Text, part 2');

  await waitFor(() => expect(listRowLabels()).toEqual(['Edit Text: Two', 'Edit Text: One']));
});

test('deletes a segment after asking', async () => {
  await renderDraft('/draft/content', { segments: [buildText('One'), buildText('Two')] });

  await pressButton('Delete Text, part 1');
  await pressButton('Delete');

  await waitFor(() => expect(listRowLabels()).toEqual(['Edit Text: Two']));
});

test('offers no 31st segment', async () => {
  await renderDraft('/draft/content', {
    segments: Array.from({ length: 30 }, () => buildText('A')),
  });

  expect(screen.getByLabelText('Add text')).toBeDisabled();
});

test('re-renders no other segment for a keystroke in a 30-segment draft', async () => {
  const segments = Array.from({ length: 30 }, (_value, index) => buildText(`Part ${index + 1}`));
  await renderDraft('/draft/content', { segments });
  fireEvent.press(await screen.findByLabelText('Edit Text: Part 7'));
  await screen.findByLabelText('Your text');
  // A host element gets a new props object whenever the component that returns it renders.
  const listRowProps = () =>
    screen.getAllByTestId('segment-row', { includeHiddenElements: true }).map(({ props }) => props);
  const propsBefore = listRowProps();

  await enterText('Your text', 'Part 7a');

  expect(screen.getByLabelText('Your text')).toHaveDisplayValue('Part 7a');
  expect(listRowProps().filter((props, index) => props === propsBefore[index])).toHaveLength(30);
});
