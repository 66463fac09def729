import { z } from 'zod';
import type { Api } from '../../api/createApi';
import { isRequestError } from '../../api/errors';
import type { Services } from '../services';
import type { StoreDefinition } from '../storage/persistedStore';

const storedSessionSchema = z.object({ token: z.string(), userId: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

const sessionStateSchema = z.object({
  session: storedSessionSchema.nullable(),
  /** Tokens whose sign-out has not reached the server yet. */
  endedTokens: z.array(z.string()),
  /** Whether the server, and not the user, ended the last session. */
  isTokenRejected: z.boolean().optional(),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

export const sessionStoreDefinition: StoreDefinition<SessionState> = {
  name: 'session',
  schema: sessionStateSchema,
  initialState: { session: null, endedTokens: [] },
};

/** Removes the session and its caches. The user's queue and drafts wait for their next sign-in. */
function clearSession(
  { sessionStore, queryClient }: Services,
  session: StoredSession,
  { isTokenRejected = false } = {},
): void {
  if (sessionStore.getState().session?.token !== session.token) return;
  sessionStore.setState({ session: null, isTokenRejected });
  queryClient.removeQueries({ queryKey: [session.userId] });
}

/** Creates the API client for `session`. A rejected token signs the user out. */
export function createSessionApi(services: Services, session: StoredSession | null): Api {
  return services.createApi(
    session && {
      token: session.token,
      onRejected: (): void => clearSession(services, session, { isTokenRejected: true }),
    },
  );
}

/** Signs out at once, also offline. `revokeEndedSessions` tells the server. */
export function signOut(services: Services): void {
  const { session, endedTokens } = services.sessionStore.getState();
  if (!session) return;
  clearSession(services, session);
  services.sessionStore.setState({ endedTokens: [...endedTokens, session.token] });
}

/** A token whose request fails stays listed for the next call. */
export async function revokeEndedSessions({ sessionStore, createApi }: Services): Promise<void> {
  for (const token of sessionStore.getState().endedTokens) {
    const removeToken = (): void =>
      sessionStore.setState(({ endedTokens }) => ({
        endedTokens: endedTokens.filter((endedToken) => endedToken !== token),
      }));
    try {
      await createApi({ token, onRejected: removeToken }).accounts.signOut();
      removeToken();
    } catch (error) {
      if (!isRequestError(error)) throw error;
    }
  }
}

/** Deletes the account on the server, then everything that the phone holds for it. */
export async function deleteAccount(services: Services): Promise<void> {
  const { session } = services.sessionStore.getState();
  if (!session) return;
  await createSessionApi(services, session).accounts.deleteAccount();
  clearSession(services, session);
  await services.writeQueue.discardEntries(session.userId);
  await services.drafts.removeDrafts(session.userId);
  services.photos.deleteAllPhotos(session.userId);
}
