import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { posts } from '../community/community.tables';
import { Database, type Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { media } from './media.tables';

export const DELETE_DISCARDED_MEDIA_JOB = 'delete_discarded_media';

interface Attachment {
  uploaderId: string;
  paths: string[];
  /** Null attaches the upload as the uploader's avatar. */
  postId: string | null;
}

/** Throws `unknown_photo`, which rolls `transaction` back, unless every path can be attached. */
export async function attachUploads(
  transaction: Transaction,
  { uploaderId, paths, postId }: Attachment,
): Promise<void> {
  if (paths.length === 0) return;
  const rows = await transaction
    .update(media)
    .set({ state: postId ? 'postPhoto' : 'avatar', postId })
    .where(
      and(
        inArray(media.path, paths),
        eq(media.uploaderId, uploaderId),
        eq(media.state, 'uploaded'),
      ),
    )
    .returning({ path: media.path });
  const unknownPath = paths.find((path) => !rows.some((row) => row.path === path));
  if (unknownPath) {
    throw new ApiError(
      'unknown_photo',
      `${unknownPath} is expired, already attached or not uploaded by this user`,
    );
  }
}

/** The job is enqueued in `transaction`, so files are deleted only after a commit. */
async function discardMedia(transaction: Transaction, condition: SQL | undefined): Promise<void> {
  const { rowCount } = await transaction.update(media).set({ state: 'discarded' }).where(condition);
  if (rowCount) {
    await transaction.execute(sql`select graphile_worker.add_job(${DELETE_DISCARDED_MEDIA_JOB})`);
  }
}

export function discardPostPhotos(transaction: Transaction, postId: string): Promise<void> {
  return discardMedia(transaction, eq(media.postId, postId));
}

export function discardUserMedia(transaction: Transaction, userId: string): Promise<void> {
  return discardMedia(transaction, eq(media.uploaderId, userId));
}

export async function replaceAvatar(
  transaction: Transaction,
  userId: string,
  path: string | null,
): Promise<void> {
  await discardMedia(transaction, and(eq(media.uploaderId, userId), eq(media.state, 'avatar')));
  if (path) await attachUploads(transaction, { uploaderId: userId, paths: [path], postId: null });
}

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  async insertUpload(path: string, uploaderId: string, createdAt: Date): Promise<void> {
    await this.database.insert(media).values({ path, uploaderId, state: 'uploaded', createdAt });
  }

  /** Avatars and the photos of published posts are public. An unattached upload is private. */
  async isVisible(path: string, viewerId: string | null): Promise<boolean> {
    const isOwnUpload = viewerId
      ? and(eq(media.state, 'uploaded'), eq(media.uploaderId, viewerId))
      : undefined;
    const rows = await this.database
      .select({ path: media.path })
      .from(media)
      .leftJoin(posts, eq(posts.id, media.postId))
      .where(
        and(
          eq(media.path, path),
          ne(media.state, 'discarded'),
          or(eq(media.state, 'avatar'), eq(posts.status, 'published'), isOwnUpload),
        ),
      );
    return rows.length > 0;
  }

  async discardUploadsUntil(maxCreatedAt: Date): Promise<void> {
    await this.database
      .update(media)
      .set({ state: 'discarded' })
      .where(and(eq(media.state, 'uploaded'), lte(media.createdAt, maxCreatedAt)));
  }

  async listDiscardedPaths(limit: number): Promise<string[]> {
    const rows = await this.database
      .select({ path: media.path })
      .from(media)
      .where(eq(media.state, 'discarded'))
      .limit(limit);
    return rows.map((row) => row.path);
  }

  async deleteRows(paths: string[]): Promise<void> {
    await this.database.delete(media).where(inArray(media.path, paths));
  }
}
