import { ApiError, NetworkError } from '../../api/errors';
import { FakeStorage } from '../fakes/FakeStorage';
import { loadQueue } from './queueHarness';

/** Starts offline. `errors` holds the error that each entity's requests fail with. */
async function createQueue(errors = {}) {
  jest.useFakeTimers();
  const attempts: string[] = [];
  let isOnline = false;
  const sendWrite = async ({ operation, entityId }) => {
    attempts.push(`${operation} ${entityId}`);
    if (errors[entityId]) throw errors[entityId];
  };
  const queue = await loadQueue(new FakeStorage(), () =>
    isOnline ? { userId: 'user', sendWrite } : null,
  );
  return {
    queue,
    attempts,
    enqueueWrite: (operation, entityId, parentId?) =>
      queue.enqueueWrite('user', { operation, entityId, parentId }),
    goOnline: async () => {
      await queue.flushEntries();
      isOnline = true;
      await queue.flushEntries();
    },
  };
}

it('sends nothing for an entity that is created and deleted offline', async () => {
  const { attempts, enqueueWrite, goOnline } = await createQueue();
  await enqueueWrite('create', 'plot');
  await enqueueWrite('create', 'rule', 'plot');
  await enqueueWrite('delete', 'plot');

  await goOnline();

  expect(attempts).toEqual([]);
});

it('sends a delete whose create may have arrived', async () => {
  const { attempts, enqueueWrite, goOnline } = await createQueue({ plot: new NetworkError() });
  await enqueueWrite('create', 'plot');
  await goOnline();

  await enqueueWrite('delete', 'plot');
  await jest.advanceTimersByTimeAsync(0);

  expect(attempts).toEqual(['create plot', 'delete plot']);
});

it('holds back only the writes that depend on a failed one', async () => {
  const { attempts, enqueueWrite, goOnline } = await createQueue({ post: new NetworkError() });
  await enqueueWrite('create', 'post');
  await enqueueWrite('update', 'post');
  await enqueueWrite('create', 'comment', 'post');
  await enqueueWrite('create', 'plot');

  await goOnline();

  expect(attempts).toEqual(['create post', 'create plot']);
});

it('retries after 2, 4 and 8 seconds', async () => {
  const { attempts, enqueueWrite, goOnline } = await createQueue({ plot: new NetworkError() });
  await enqueueWrite('create', 'plot');
  await goOnline();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(attempts).toHaveLength(4);
});

it.each([
  [400, 0],
  [404, 0],
  [422, 0],
  [401, 1],
  [408, 1],
  [429, 1],
  [500, 1],
])('after status %i holds %i entries', async (status, entryCount) => {
  const { queue, enqueueWrite, goOnline } = await createQueue({
    plot: new ApiError(status, '', ''),
  });
  await enqueueWrite('create', 'plot');

  await goOnline();

  expect(queue.storage.entries).toHaveLength(entryCount);
});
