import type { User, UserUpdate } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../http/api-error';
import { AccountsRepository, type AccountRow, type DeletionStep } from './accounts.repository';

function toUser({ user, email }: AccountRow): User {
  return {
    id: user.id,
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    language: user.language,
    createdAt: user.createdAt.toISOString(),
    deleted: user.deleted,
    email,
  };
}

@Injectable()
export class AccountsService {
  private readonly deletionSteps: DeletionStep[] = [];

  constructor(private readonly repository: AccountsRepository) {}

  async getUser(userId: string): Promise<User> {
    const row = await this.repository.findAccount(userId);
    if (!row) throw createNotFoundError('User', userId);
    return toUser(row);
  }

  async updateUser(userId: string, update: UserUpdate): Promise<User> {
    if (Object.keys(update).length > 0) await this.repository.updateUser(userId, update);
    return this.getUser(userId);
  }

  /** Adds work to the deletion transaction. Tables with `defineOwnerColumn` need none. */
  registerDeletionStep(step: DeletionStep): void {
    this.deletionSteps.push(step);
  }

  deleteAccount(userId: string): Promise<void> {
    return this.repository.deleteAccount(userId, this.deletionSteps);
  }
}
