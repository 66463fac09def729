import type { Author, Member, Page } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { createPage, type Cursor } from '../../http/paging';
import { MembersRepository } from './members.repository';

const PAGE_SIZE = 30;

function assertOtherUser(userId: string, memberId: string): void {
  if (userId === memberId) throw new ApiError('own_content', "id must not be the caller's own id");
}

@Injectable()
export class MembersService {
  constructor(
    private readonly repository: MembersRepository,
    private readonly clock: Clock,
  ) {}

  async getMember(viewerId: string | null, id: string): Promise<Member> {
    const row = await this.repository.findMember(viewerId, id);
    if (!row) throw createNotFoundError('User', id);
    return { ...row, createdAt: row.createdAt.toISOString() };
  }

  async followMember(userId: string, memberId: string): Promise<void> {
    assertOtherUser(userId, memberId);
    const isFound = await this.repository.insertFollow(userId, memberId);
    if (!isFound) throw createNotFoundError('User', memberId);
  }

  unfollowMember(userId: string, memberId: string): Promise<void> {
    return this.repository.deleteFollow(userId, memberId);
  }

  async blockMember(userId: string, memberId: string): Promise<void> {
    assertOtherUser(userId, memberId);
    const isFound = await this.repository.insertBlock(userId, memberId, this.clock.getNow());
    if (!isFound) throw createNotFoundError('User', memberId);
  }

  unblockMember(userId: string, memberId: string): Promise<void> {
    return this.repository.deleteBlock(userId, memberId);
  }

  async listBlockedMembers(userId: string, cursor: Cursor | undefined): Promise<Page<Author>> {
    const rows = await this.repository.listBlocks(userId, cursor, PAGE_SIZE + 1);
    return createPage(rows, PAGE_SIZE, (row) => row.member);
  }
}
