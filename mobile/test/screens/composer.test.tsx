import { screen } from '@testing-library/react-native';
import { ApiError, NetworkError } from '../../api/errors';
import {
  advanceTime,
  killApp,
  launchApp,
  pressControl,
  restartApp,
  setOnline,
  typeText,
} from '../support/app';
import { createSignedInPhone } from '../support/phone';

const TEXT_FIELD = 'What is happening in your field?';

let phone;
let community;

beforeEach(async () => {
  phone = createSignedInPhone();
  community = phone.backend.community;
  await launchApp(phone, '/community');
  await pressControl('New post');
});

afterEach(() => expect(phone.crashReporter.recordError).not.toHaveBeenCalled());

async function fillComposer(photoCount = 0) {
  await typeText(TEXT_FIELD, 'First rain');
  phone.photos.selectedCount = photoCount;
  await pressControl('Gallery');
  await advanceTime();
}

async function publishFirstPost(photoCount = 0) {
  await fillComposer(photoCount);
  await pressControl('Post');
  await pressControl('Accept and post');
  await advanceTime();
}

function listServerPosts() {
  return [...community.posts.values()];
}

describe('form', () => {
  it('publishes the text, photos, activity, label and rounded position', async () => {
    await pressControl('Harvest');
    await typeText('Place name (optional)', 'North village');

    await publishFirstPost(2);

    expect(listServerPosts()).toMatchObject([
      {
        text: 'First rain',
        activity: 'harvest',
        locationLabel: 'North village',
        lat: 16.43,
        lon: 102.82,
        photoPaths: [...community.uploadPaths],
      },
    ]);
    expect(screen.getByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('sends neither position nor label when the location is turned off', async () => {
    await typeText('Place name (optional)', 'North village');
    await pressControl('No location');

    await publishFirstPost();

    expect(listServerPosts()).toMatchObject([{ lat: null, lon: null, locationLabel: null }]);
  });

  it.each([
    ['Write something or add a photo.', '  '],
    ['Use at most 1,000 characters. You have 1,001.', 'a'.repeat(1001)],
  ])('refuses a post with "%s"', async (expectedMessage, text) => {
    await typeText(TEXT_FIELD, text);

    await pressControl('Post');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stops at four photos of 1,600 px', async () => {
    await fillComposer(3);
    await fillComposer(3);

    expect(phone.photos.requests.at(-1)).toMatchObject({ maxCount: 1, maxEdgePx: 1600 });
    expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
  });

  it('explains a denied camera permission', async () => {
    phone.photos.cameraPermission = 'denied';

    await pressControl('Camera');

    expect(await screen.findByText(/permission to use the camera/)).toBeOnTheScreen();
  });

  it('keeps the draft across a restart', async () => {
    await fillComposer(1);

    await restartApp(phone, '/compose/new');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('First rain');
    expect(screen.getByText('Photos (1 of 4)')).toBeOnTheScreen();
  });

  it('adds the photo of a camera that outlived the app', async () => {
    phone.photos.recoverableCount = 1;

    await restartApp(phone, '/compose/new');

    expect(screen.getByText('Photos (1 of 4)')).toBeOnTheScreen();
  });

  it.each(['Remove photo 1', 'Discard draft'])('deletes the file on "%s"', async (label) => {
    await fillComposer(1);

    await pressControl(label);

    expect(phone.photos.storedUris.size).toBe(0);
  });
});

describe('community rules', () => {
  it('must be accepted before the first post', async () => {
    await fillComposer();
    await pressControl('Post');

    await pressControl('Close');
    await advanceTime();

    expect(listServerPosts()).toEqual([]);
  });

  it('are not shown for the second post', async () => {
    await publishFirstPost();
    await pressControl('New post');
    await fillComposer();

    await pressControl('Post');
    await advanceTime();

    expect(listServerPosts()).toHaveLength(2);
  });
});

describe('queue', () => {
  it('keeps a post pending through two offline restarts, then publishes it once', async () => {
    await setOnline(phone, false);
    await publishFirstPost(1);
    await restartApp(phone, '/community');
    await restartApp(phone, '/community');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    await setOnline(phone, true);
    await advanceTime();

    expect(listServerPosts()).toHaveLength(1);
    expect(screen.getAllByText('First rain')).toHaveLength(1);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  it('creates one post when the response is lost and the app is killed', async () => {
    phone.backend.isLosingResponses = true;
    await publishFirstPost();
    await killApp();
    phone.backend.isLosingResponses = false;

    await launchApp(phone, '/community');

    expect(listServerPosts()).toHaveLength(1);
    expect(screen.getAllByText('First rain')).toHaveLength(1);
  });

  it('deletes the local photos of a published post', async () => {
    await publishFirstPost(2);

    expect(phone.photos.storedUris.size).toBe(0);
  });

  it('skips finished uploads on a retry', async () => {
    community.beforeUpload
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new NetworkError('The upload failed'));
    await publishFirstPost(2);

    await pressControl('Try again');
    await advanceTime();

    expect(listServerPosts()[0].photoPaths).toEqual([...community.uploadPaths]);
    expect(phone.backend.countCalls('uploadPhoto')).toBe(3);
  });

  it('uploads a photo again after its upload has expired', async () => {
    phone.backend.failures.createPost = new NetworkError('The request failed');
    await publishFirstPost(1);
    community.uploadPaths.clear();
    phone.backend.failures.createPost = undefined;

    await pressControl('Try again');
    await advanceTime();

    expect(listServerPosts()).toMatchObject([{ photoPaths: [expect.any(String)] }]);
  });

  it('returns a rejected post to an editable draft', async () => {
    phone.backend.failures.uploadPhoto = new ApiError(400, 'invalid_image', 'file is corrupt');
    await publishFirstPost(1);

    await pressControl('Edit and post again');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('First rain');
    expect(screen.getByText('Photos (1 of 4)')).toBeOnTheScreen();
    expect(phone.photos.storedUris.size).toBe(1);
  });

  it('does not publish a post that is deleted during its upload', async () => {
    community.beforeUpload.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 20_000)),
    );
    await publishFirstPost(1);

    await pressControl('Delete post');
    await advanceTime(20_000);

    expect(phone.backend.countCalls('createPost')).toBe(0);
    expect(screen.queryByText('First rain')).toBeNull();
  });

  it('deletes unsent photos together with the account', async () => {
    await fillComposer(1);
    await restartApp(phone, '/profile');

    await pressControl('Delete account');
    await advanceTime();

    expect(phone.photos.storedUris.size).toBe(0);
  });
});
