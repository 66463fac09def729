import { it as serverIt } from '../support/fixtures';
import { createLinkedStation } from './requests';

/** `it` with a `station` fixture: a linked station that has not reported yet. */
export const it = serverIt.extend<{ station: Awaited<ReturnType<typeof createLinkedStation>> }>({
  station: async ({ server }, provideFixture) =>
    provideFixture(await createLinkedStation(await server.signIn(), server)),
});
