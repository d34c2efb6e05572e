import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAuthor } from '../factories';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import { buildComment, renderViewer } from '../viewerFixtures';

function renderSignedIn(item = {}, userOverrides = {}) {
  const server = createFakeServer();
  return renderViewer(item, { server, user: server.insertUser(userOverrides) });
}

async function typeComment(text: string) {
  await pressButton('Comment');
  fireEvent.changeText(await screen.findByLabelText('Your comment'), text);
}

describe('votes', () => {
  test('counts an upvote before the server answers', async () => {
    const { server } = await renderSignedIn({ voteCount: 23 });
    server.handlers.addVote = () => new Promise(() => {});

    await userEvent.press(screen.getByRole('switch'));

    expect(await screen.findByRole('switch', { name: 'Upvote, 24 votes' })).toBeChecked();
  });

  test('rolls an upvote back when it fails', async () => {
    const { server } = await renderSignedIn({ voteCount: 23 });
    server.setOffline(true);

    await userEvent.press(screen.getByRole('switch'));

    await screen.findByText(/Can’t reach Sayso/);
    expect(await screen.findByRole('switch', { name: 'Upvote, 23 votes' })).not.toBeChecked();
  });

  test('takes an upvote back on a second tap', async () => {
    const { record } = await renderSignedIn({ voteCount: 24, hasVoted: true });

    await userEvent.press(screen.getByRole('switch'));

    await waitFor(() => expect(record.item.voteCount).toBe(23));
  });

  test('updates the cached Discover card', async () => {
    const server = createFakeServer();
    server.insertItem({ listing: { state: 'approved', category: 'food', language: 'en' } });
    await renderApp({ server, user: server.insertUser(), url: '/discover' });
    await userEvent.press(await screen.findByText('Saturday picnic'));

    await userEvent.press(await screen.findByRole('switch'));

    expect(await screen.findByLabelText('1 upvote', { includeHiddenElements: true })).toBeTruthy();
    expect(server.getRequests('listListedPosts')).toHaveLength(1);
  });

  test('completes a signed-out upvote after Sign in', async () => {
    const { server } = await renderViewer();
    const { email } = server.insertUser();
    await userEvent.press(screen.getByRole('switch'));

    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), FAKE_PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByRole('switch', { name: 'Upvote, 1 vote' })).toBeChecked();
  });

  test('leads an unverified user to verification', async () => {
    await renderSignedIn({}, { emailVerified: false });

    await userEvent.press(screen.getByRole('switch'));

    expect(screen).toHavePathname('/verify');
  });
});

describe('comments', () => {
  test('loads the next page at the end of the list', async () => {
    await renderViewer({ comments: ['One', 'Two', 'Three'].map((text) => buildComment(text)) });

    await pressButton('Comment');

    expect(await screen.findByText('Three')).toBeOnTheScreen();
  });

  test('shows a sent comment and empties the composer', async () => {
    await renderSignedIn();
    await typeComment(' See you there ');

    await pressButton('Send');

    expect(await screen.findByText('See you there')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
  });

  test('retries a failed comment with the same idempotency key', async () => {
    const { server } = await renderSignedIn();
    server.failNextRequest('createComment', 503, 'service_unavailable');
    await typeComment('See you there');
    await pressButton('Send');

    await pressButton('Retry');

    await screen.findByText('Comment posted');
    const keys = server
      .getRequests('createComment')
      .map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('keeps typed text when the sheet closes', async () => {
    await renderSignedIn();
    await typeComment('See you');

    await pressButton('Close');
    await pressButton('Comment');

    await waitFor(() =>
      expect(screen.getAllByLabelText('Your comment').at(-1)).toHaveDisplayValue('See you'),
    );
  });

  test('refuses 501 characters', async () => {
    await renderSignedIn();
    await typeComment('字'.repeat(501));

    await pressButton('Send');

    expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  test('leads a signed-out user to Sign in', async () => {
    await renderViewer();
    await pressButton('Comment');

    await pressButton('Sign in to comment');

    expect(screen).toHavePathname('/sign-in');
  });

  test('offers no comments when the creator turned them off', async () => {
    await renderViewer({ commentsEnabled: false });

    expect(screen.queryByRole('button', { name: 'Comment' })).toBeNull();
  });

  test('lets the item’s owner delete a comment', async () => {
    const server = createFakeServer();
    const user = server.insertUser();
    await renderViewer({ author: user, comments: [buildComment('Buy coins')] }, { server, user });
    await pressButton('Comment');

    await pressButton('Actions for the comment by Priya Nair');
    await pressButton('Delete comment');
    await pressButton('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  test('hides the comments of an author once blocked', async () => {
    await renderViewer({ comments: [buildComment('Buy coins')] });
    await pressButton('Comment');

    await pressButton('Actions for the comment by Priya Nair');
    await pressButton('Block Priya Nair');
    await pressButton('Block');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });
});

describe('reports and blocks', () => {
  test('sends a report with its reason and text while signed out', async () => {
    const { record } = await renderViewer();
    await pressButton('Report');

    await userEvent.press(await screen.findByRole('radio', { name: /Spam/ }));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Sells tickets');
    await pressButton('Send report');

    await screen.findByText('Thanks. A moderator will take a look.');
    expect(record.reports).toEqual([
      { itemId: record.item.id, reason: 'spam', text: 'Sells tickets' },
    ]);
  });

  test('asks for a reason', async () => {
    await renderViewer();
    await pressButton('Report');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('reports a comment by its id', async () => {
    const comment = buildComment('Buy coins');
    const { record } = await renderViewer({ comments: [comment] });
    await pressButton('Comment');
    await pressButton('Actions for the comment by Priya Nair');
    await pressButton('Report comment');

    await userEvent.press(await screen.findByRole('radio', { name: /Abuse/ }));
    await pressButton('Send report');

    await waitFor(() => expect(record.reports).toMatchObject([{ commentId: comment.id }]));
  });

  test('hides the item of a blocked author', async () => {
    await renderViewer({ author: buildAuthor({ displayName: 'Jonas Weber' }) });

    await pressButton('More actions');
    await pressButton('Block Jonas Weber');
    await pressButton('Block');

    await screen.findByText('You blocked Jonas Weber');
    expect(screen.queryByText('Meet at the north gate.')).toBeNull();
  });
});
