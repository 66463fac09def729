import type { Author, Member } from '@dinfa/core';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { accounts, users } from '../../accounts/accounts.tables';
import { Database, type Transaction } from '../../database/database';
import { filterByCursor, sortNewestFirst } from '../../database/keyset';
import type { Cursor } from '../../http/paging';
import { blocks, follows, posts } from '../community.tables';
import { authorColumns, isPublishedFor } from '../content.repository';

type MemberRow = Omit<Member, 'createdAt'> & { createdAt: Date };
type BlockRow = Cursor & { member: Author };
type RelationTable = typeof follows | typeof blocks;

/** A guest's id is null, which matches no row. */
function matchRelation(table: RelationTable, userId: string | null, memberId: string | null): SQL {
  return sql`(${table.userId} = ${userId} and ${table.memberId} = ${memberId})`;
}

function matchEitherDirection(
  table: RelationTable,
  firstId: string,
  secondId: string,
): SQL | undefined {
  return or(matchRelation(table, firstId, secondId), matchRelation(table, secondId, firstId));
}

function hasRelation(
  table: RelationTable,
  userId: string | null,
  memberId: string | null,
): SQL<boolean> {
  return sql`exists(select from ${table} where ${matchRelation(table, userId, memberId)})`;
}

/** Serializes follows and blocks between two users. Returns whether both accounts exist. */
async function lockAccountPair(
  transaction: Transaction,
  userIds: [string, string],
): Promise<boolean> {
  const rows = await transaction
    .select({ userId: accounts.userId })
    .from(accounts)
    .where(inArray(accounts.userId, userIds))
    .orderBy(accounts.userId)
    .for('no key update');
  return rows.length === userIds.length;
}

@Injectable()
export class MembersRepository {
  constructor(private readonly database: Database) {}

  /** A member who has blocked the viewer is found only if the viewer has a block to remove. */
  async findMember(viewerId: string | null, id: string): Promise<MemberRow | undefined> {
    const isBlocked = hasRelation(blocks, viewerId, id);
    const isViewerBlocked = hasRelation(blocks, id, viewerId);
    const [row] = await this.database
      .select({
        ...authorColumns,
        createdAt: users.createdAt,
        postCount: this.database.$count(
          posts,
          and(eq(posts.authorId, id), isPublishedFor(posts, viewerId)),
        ),
        followerCount: this.database.$count(follows, eq(follows.memberId, id)),
        followingCount: this.database.$count(follows, eq(follows.userId, id)),
        isFollowed: hasRelation(follows, viewerId, id),
        isBlocked,
      })
      .from(users)
      .innerJoin(accounts, eq(accounts.userId, users.id))
      .where(and(eq(users.id, id), or(isBlocked, not(isViewerBlocked))));
    return row;
  }

  /** Returns false when the member does not exist or either user has blocked the other. */
  insertFollow(userId: string, memberId: string): Promise<boolean> {
    return this.database.transaction(async (transaction) => {
      if (!(await lockAccountPair(transaction, [userId, memberId]))) return false;
      const blockCount = await transaction.$count(
        blocks,
        matchEitherDirection(blocks, userId, memberId),
      );
      if (blockCount > 0) return false;
      await transaction.insert(follows).values({ userId, memberId }).onConflictDoNothing();
      return true;
    });
  }

  async deleteFollow(userId: string, memberId: string): Promise<void> {
    await this.database.delete(follows).where(matchRelation(follows, userId, memberId));
  }

  /** Also ends following in both directions. Returns false when the member does not exist. */
  insertBlock(userId: string, memberId: string, createdAt: Date): Promise<boolean> {
    return this.database.transaction(async (transaction) => {
      if (!(await lockAccountPair(transaction, [userId, memberId]))) return false;
      await transaction
        .insert(blocks)
        .values({ userId, memberId, createdAt })
        .onConflictDoNothing();
      await transaction.delete(follows).where(matchEitherDirection(follows, userId, memberId));
      return true;
    });
  }

  async deleteBlock(userId: string, memberId: string): Promise<void> {
    await this.database.delete(blocks).where(matchRelation(blocks, userId, memberId));
  }

  listBlocks(userId: string, cursor: Cursor | undefined, limit: number): Promise<BlockRow[]> {
    const sortKey = { id: blocks.memberId, createdAt: blocks.createdAt };
    return this.database
      .select({ ...sortKey, member: authorColumns })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.memberId))
      .where(and(eq(blocks.userId, userId), filterByCursor(sortKey, cursor)))
      .orderBy(...sortNewestFirst(sortKey))
      .limit(limit);
  }
}
