import { SIGN_IN_CODE_LIFETIME_MS, type Session } from '@dinfa/core';
import { z } from 'zod';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { Services } from '../services';
import type { StoreDefinition } from '../storage/persistedStore';
import { createProfileWrite, createUserKey } from './profileWrites';

const signInStateSchema = z.object({
  /** Newest first. A mailed code works only with the id of its own request. */
  requests: z.array(z.object({ id: z.string(), email: z.string(), expiresAtMs: z.number() })),
  /** The route that asked for the sign-in. Stored, because the link can start the app cold. */
  returnPath: z.string(),
});
export type SignInState = z.infer<typeof signInStateSchema>;

export const signInStoreDefinition: StoreDefinition<SignInState> = {
  name: 'signIn',
  schema: signInStateSchema,
  initialState: { requests: [], returnPath: '/' },
};

export function getOpenRequests({ requests }: SignInState, now: Date): SignInState['requests'] {
  return requests.filter((request) => request.expiresAtMs > now.getTime());
}

export async function requestSignIn(services: Services, email: string): Promise<void> {
  const { language } = services.preferencesStore.getState();
  const { requestId } = await services.createApi(null).accounts.requestSignIn({ email, language });
  const request = { id: requestId, email, expiresAtMs: Date.now() + SIGN_IN_CODE_LIFETIME_MS };
  services.signInStore.setState((state) => ({
    requests: [request, ...getOpenRequests(state, new Date())],
  }));
}

/** The link does not name its request, so each open request is tried. */
async function redeemCode({ signInStore, createApi }: Services, code: string): Promise<Session> {
  for (const request of getOpenRequests(signInStore.getState(), new Date())) {
    try {
      return await createApi(null).accounts.verifySignIn({ requestId: request.id, code });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_sign_in_code')) throw error;
    }
  }
  throw new ApiError(401, 'invalid_sign_in_code', 'code matches no open request of this device');
}

export async function completeSignIn(services: Services, code: string): Promise<void> {
  // A user who opens the link a second time is signed in already.
  if (services.sessionStore.getState().session) return;

  const { token, user } = await redeemCode(services, code);
  await services.drafts.copyGuestDrafts(user.id);
  services.queryClient.setQueryData(createUserKey(user.id), user);
  services.sessionStore.setState({ session: { token, userId: user.id } });
  services.signInStore.setState({ requests: [] });
  await services.drafts.removeDrafts(null);

  const { language } = services.preferencesStore.getState();
  if (language !== user.language) {
    await services.writeQueue.enqueueWrite(user.id, createProfileWrite({ language }));
  }
}
