import {
  sessionSchema,
  signInReceiptSchema,
  userSchema,
  type Session,
  type SignInReceipt,
  type SignInRequest,
  type SignInVerification,
  type User,
  type UserUpdate,
} from '@dinfa/core';
import type { HttpClient } from './httpClient';

export interface AccountsApi {
  requestSignIn: (request: SignInRequest) => Promise<SignInReceipt>;
  verifySignIn: (verification: SignInVerification) => Promise<Session>;
  signOut: () => Promise<void>;
  getUser: () => Promise<User>;
  updateUser: (update: UserUpdate) => Promise<User>;
  deleteAccount: () => Promise<void>;
}

/** The server sends an avatar as a path, and an image needs the absolute URL. */
export function resolveAvatarUrl<Profile extends Pick<User, 'avatarUrl'>>(
  http: HttpClient,
  profile: Profile,
): Profile {
  return { ...profile, avatarUrl: profile.avatarUrl && http.origin + profile.avatarUrl };
}

export function createAccountsApi(http: HttpClient): AccountsApi {
  const resolveUser = (user: User): User => resolveAvatarUrl(http, user);
  return {
    requestSignIn: (body) =>
      http.fetchJson(signInReceiptSchema, { method: 'POST', path: '/auth/request', body }),
    verifySignIn: (body) =>
      http
        .fetchJson(sessionSchema, { method: 'POST', path: '/auth/verify', body })
        .then(({ token, user }) => ({ token, user: resolveUser(user) })),
    signOut: () => http.sendRequest({ method: 'POST', path: '/auth/sign-out' }),
    getUser: () => http.fetchJson(userSchema, { path: '/me' }).then(resolveUser),
    updateUser: (body) =>
      http.fetchJson(userSchema, { method: 'PATCH', path: '/me', body }).then(resolveUser),
    deleteAccount: () => http.sendRequest({ method: 'DELETE', path: '/me' }),
  };
}
