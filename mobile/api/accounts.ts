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

export function createAccountsApi(http: HttpClient): AccountsApi {
  return {
    requestSignIn: (body) =>
      http.fetchJson(signInReceiptSchema, { method: 'POST', path: '/auth/request', body }),
    verifySignIn: (body) =>
      http.fetchJson(sessionSchema, { method: 'POST', path: '/auth/verify', body }),
    signOut: () => http.sendRequest({ method: 'POST', path: '/auth/sign-out' }),
    getUser: () => http.fetchJson(userSchema, { path: '/me' }),
    updateUser: (body) => http.fetchJson(userSchema, { method: 'PATCH', path: '/me', body }),
    deleteAccount: () => http.sendRequest({ method: 'DELETE', path: '/me' }),
  };
}
