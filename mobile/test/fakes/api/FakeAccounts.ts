import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@dinfa/core';
import type { AccountsApi } from '../../../api/accounts';
import { ApiError } from '../../../api/errors';

export class FakeAccounts {
  readonly users = new Map<string, User>();
  readonly userIdsByToken = new Map<string, string>();
  readonly mails: { requestId: string; email: string; code: string }[] = [];

  createSession(email: string) {
    const user = [...this.users.values()].find((candidate) => candidate.email === email) ?? {
      id: randomUUID(),
      displayName: `Test grower ${this.users.size + 1}`,
      avatarUrl: null,
      language: 'en',
      createdAt: new Date().toISOString(),
      deleted: false,
      email,
    };
    const token = randomUUID();
    this.users.set(user.id, user);
    this.userIdsByToken.set(token, user.id);
    return { token, user };
  }

  createApi(userId: string, token: string): AccountsApi {
    return {
      requestSignIn: async ({ email }) => {
        const requestId = randomUUID();
        this.mails.push({ requestId, email, code: randomBytes(32).toString('base64url') });
        return { requestId };
      },
      verifySignIn: async ({ requestId, code }) => {
        const mail = this.mails.find((sent) => sent.requestId === requestId && sent.code === code);
        if (!mail) throw new ApiError(401, 'invalid_sign_in_code', 'code is unknown');
        return this.createSession(mail.email);
      },
      signOut: async () => void this.userIdsByToken.delete(token),
      getUser: async () => this.users.get(userId),
      updateUser: async (update) => Object.assign(this.users.get(userId), update),
      deleteAccount: async () => {
        this.users.delete(userId);
        this.userIdsByToken.delete(token);
      },
    };
  }
}
