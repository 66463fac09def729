import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { KHON_KAEN } from '../core/test/builders';
import { pressControl, setOnline, typeText } from '../mobile/test/support/app';
import { launchApp, setUpRealBackend } from './support/realBackend';

const backend = setUpRealBackend();

it('check 8: an offline photo post is pending, then published on reconnect', async () => {
  const phone = await backend.createSignedInPhone();
  phone.geolocation.position = { lat: 18.7912, lon: 98.9834, accuracyM: 5 };
  phone.network.setOnline(false);
  await launchApp(phone, '/community');

  await pressControl('New post');
  await typeText('What is happening in your field?', 'The rice is planted');
  await pressControl('Camera');
  await screen.findByText('Photos (1 of 4)');
  await pressControl('Post');
  await pressControl('Accept and post');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setOnline(phone, true);

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByText('The rice is planted')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
  const neighbour = await backend.createUser();
  const { items } = await neighbour.api.community.listPosts(
    { lat: 18.8, lon: 99, radiusKm: 10 },
    null,
  );
  expect(items).toMatchObject([{ text: 'The rice is planted', status: 'published', lat: 18.79 }]);
  expect((await fetch(items[0].photos[0].thumbnailUrl)).status).toBe(200);
});

it('check 11: the third report removes a post from the feed', async () => {
  const phone = await backend.createSignedInPhone();
  const author = await backend.createUser();
  const { id: targetId } = await author.api.community.createPost({
    ...KHON_KAEN,
    id: randomUUID(),
    text: 'Cheap loans',
    activity: 'other',
    photoPaths: [],
  });
  for (const reporter of [await backend.createUser(), await backend.createUser()]) {
    await reporter.api.community.createReport({
      id: randomUUID(),
      targetType: 'post',
      targetId,
      reason: 'spam',
    });
  }
  await launchApp(phone, '/community');
  await screen.findByText('Cheap loans');

  await pressControl('Report post');
  await pressControl('Spam or a scam');
  await pressControl('Send report');
  await pressControl('Done');

  expect(await screen.findByText('No posts nearby yet')).toBeOnTheScreen();
  expect(screen.queryByText('Cheap loans')).toBeNull();
});
