import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createPhone, createSignedInPhone } from '../support/phone';

/** Adds another user with one post near the phone. */
function addNeighbour(phone, postOverrides = {}) {
  const { accounts, community } = phone.backend;
  const neighbour = Object.assign(accounts.createSession('neighbour@example.com').user, {
    displayName: 'Test neighbour',
  });
  return { phone, community, neighbour, post: community.addPost(neighbour.id, postOverrides) };
}

async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await advanceTime();
}

async function pressInOrder(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime();
  }
}

describe('feed', () => {
  it('shows the activity, label and distance of a post', async () => {
    const { phone } = addNeighbour(createPhone(), { lat: 16.7, locationLabel: 'North village' });

    await launchApp(phone, '/community');

    expect(screen.getByText('Planting')).toBeOnTheScreen();
    expect(screen.getByText('North village · 30 km away')).toBeOnTheScreen();
  });

  it('is empty when the radius excludes every post', async () => {
    const { phone } = addNeighbour(createPhone(), { lat: 16.7 });
    await launchApp(phone, '/community');

    await pressInOrder('10 km');

    expect(screen.getByText('No posts nearby yet')).toBeOnTheScreen();
  });

  it('offers all posts when there is no location', async () => {
    const { phone } = addNeighbour(createPhone());
    phone.geolocation.permission = 'denied';
    await launchApp(phone, '/community');

    await pressInOrder('Show all posts');

    expect(screen.getByText('Rice is planted')).toBeOnTheScreen();
  });

  it('opens both cached pages after an offline restart 2 km away', async () => {
    const { phone, community, neighbour } = addNeighbour(createPhone());
    community.addPost(neighbour.id, { text: 'Newer post' });
    community.pageSize = 1;
    await launchApp(phone, '/community');
    await screen.findByText('Rice is planted');
    await setOnline(phone, false);
    phone.geolocation.position = { lat: 16.45, lon: 102.823, accuracyM: 5 };

    await restartApp(phone, '/community');

    expect(screen.getByText('Newer post')).toBeOnTheScreen();
    expect(screen.getByText('Rice is planted')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('shows a new post after a pull', async () => {
    const { phone, community, neighbour } = addNeighbour(createPhone());
    await launchApp(phone, '/community');
    community.addPost(neighbour.id, { text: 'Newer post' });

    await pullToRefresh();

    expect(screen.getByText('Newer post')).toBeOnTheScreen();
  });

  it('keeps its posts after a pull while offline', async () => {
    const { phone } = addNeighbour(createPhone());
    await launchApp(phone, '/community');
    await setOnline(phone, false);

    await pullToRefresh();

    expect(screen.getByText('Rice is planted')).toBeOnTheScreen();
  });

  it('opens the whole of a truncated text while offline', async () => {
    const text = 'น้ำท่วมที่นา'.repeat(40);
    const { phone } = addNeighbour(createPhone(), { text });
    await launchApp(phone, '/community');
    await setOnline(phone, false);

    await pressInOrder(/Read more/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('likes', () => {
  it('counts an offline like once, before and after it is sent', async () => {
    const { phone, community } = addNeighbour(createSignedInPhone());
    await launchApp(phone, '/community');
    await setOnline(phone, false);

    await pressInOrder('Like: 0');
    expect(screen.getByRole('checkbox', { name: 'Like: 1' })).toBeChecked();

    await setOnline(phone, true);
    await advanceTime();
    expect(screen.getByRole('checkbox', { name: 'Like: 1' })).toBeChecked();
    expect(community.relations.size).toBe(1);
  });

  it('does not fetch the feed again', async () => {
    const { phone } = addNeighbour(createSignedInPhone());
    await launchApp(phone, '/community');

    await pressInOrder('Like: 0', 'Like: 1');

    expect(phone.backend.countCalls('listPosts')).toBe(1);
  });

  it('asks a guest to sign in', async () => {
    await launchApp(addNeighbour(createPhone()).phone, '/community');

    await pressInOrder('Like: 0');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('post', () => {
  it('steps through the full-screen photos', async () => {
    const { phone } = addNeighbour(createPhone(), { photoPaths: ['/a.jpg', '/b.jpg'] });
    await launchApp(phone, '/community');

    await pressInOrder('Photo 1 of 2', 'Next photo');

    expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('sends an offline comment on reconnect and counts it in the feed', async () => {
    const { phone } = addNeighbour(createSignedInPhone());
    await launchApp(phone, '/community');
    await setOnline(phone, false);
    await pressInOrder('Comments: 0');
    await typeText('Write a comment', 'Which variety?');
    await pressInOrder('Send comment');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await setOnline(phone, true);
    await pressInOrder('Back');

    expect(screen.getByRole('button', { name: 'Comments: 1' })).toBeOnTheScreen();
  });

  it('refuses a comment of 501 characters', async () => {
    const { phone, post } = addNeighbour(createSignedInPhone());
    await launchApp(phone, `/posts/${post.id}`);
    await typeText('Write a comment', 'a'.repeat(501));

    await pressInOrder('Send comment');

    expect(screen.getByText('Write 1 to 500 characters.')).toBeOnTheScreen();
  });

  it('deletes an own comment', async () => {
    const { phone, community, post } = addNeighbour(createSignedInPhone());
    community.addComment(phone.userId, post.id);
    await launchApp(phone, `/posts/${post.id}`);

    await pressInOrder('Delete comment');

    expect(screen.getByText(/No comments yet/)).toBeOnTheScreen();
    expect(community.comments.size).toBe(0);
  });

  it('returns to the feed after an own post is deleted', async () => {
    const phone = createSignedInPhone();
    phone.backend.community.addPost(phone.userId);
    await launchApp(phone, '/community');

    await pressInOrder('Comments: 0', 'Delete post');

    expect(screen.getByText('No posts nearby yet')).toBeOnTheScreen();
    expect(phone.backend.community.posts.size).toBe(0);
  });

  it('replaces a cached post that the server no longer serves', async () => {
    const { phone, community } = addNeighbour(createPhone());
    await launchApp(phone, '/community');
    community.posts.clear();

    await pressInOrder('Comments: 0');

    expect(screen.getByText('This post is no longer available')).toBeOnTheScreen();
  });

  it('reports a comment with a typed reason', async () => {
    const { phone, community, neighbour, post } = addNeighbour(createSignedInPhone());
    const comment = community.addComment(neighbour.id, post.id);
    await launchApp(phone, `/posts/${post.id}`);

    await pressInOrder('Report comment', 'Something else');
    await typeText('What is wrong?', 'It shows my phone number');
    await pressInOrder('Send report');

    expect(community.reports).toMatchObject([
      { targetType: 'comment', targetId: comment.id, reason: 'It shows my phone number' },
    ]);
  });
});

describe('members', () => {
  it('adds a followed member to the following feed', async () => {
    await launchApp(addNeighbour(createSignedInPhone()).phone, '/community');
    await pressInOrder('Following');
    expect(screen.getByText('No posts from people you follow')).toBeOnTheScreen();

    await pressInOrder('Following', /Test neighbour/, 'Follow', 'Back', 'Following');

    expect(screen.getByText('Rice is planted')).toBeOnTheScreen();
  });

  it('hides the posts of a member who is blocked offline', async () => {
    const { phone } = addNeighbour(createSignedInPhone());
    await launchApp(phone, '/community');
    await pressInOrder(/Test neighbour/);
    await setOnline(phone, false);

    await pressInOrder('Block', 'Back');

    expect(screen.getByText('No posts nearby yet')).toBeOnTheScreen();
  });

  it('shows posts again after an unblock from the profile', async () => {
    await launchApp(addNeighbour(createSignedInPhone()).phone, '/community');
    await pressInOrder(/Test neighbour/, 'Block', 'Back');

    await pressInOrder('Profile', 'Blocked members', 'Unblock', 'Back', 'Community');

    expect(screen.getByText('Rice is planted')).toBeOnTheScreen();
  });

  it('tells the author that a post is hidden', async () => {
    const phone = createSignedInPhone();
    phone.backend.community.addPost(phone.userId, { status: 'hidden' });
    await launchApp(phone, '/profile');

    await pressInOrder('My posts');

    expect(screen.getByText('Hidden')).toBeOnTheScreen();
  });

  it('uploads an avatar that was chosen offline', async () => {
    const phone = createSignedInPhone();
    const { accounts, community } = phone.backend;
    await launchApp(phone, '/profile');
    await setOnline(phone, false);
    await pressInOrder('Edit profile', 'Gallery', 'Save');

    await setOnline(phone, true);
    await advanceTime();

    expect([accounts.users.get(phone.userId).avatarUrl]).toEqual([...community.uploadPaths]);
  });

  it('removes the avatar', async () => {
    const phone = createSignedInPhone();
    const user = Object.assign(phone.backend.accounts.users.get(phone.userId), {
      avatarUrl: '/a.jpg',
    });
    await launchApp(phone, '/profile');

    await pressInOrder('Edit profile', 'Remove photo', 'Save');

    expect(user.avatarUrl).toBeNull();
  });
});
