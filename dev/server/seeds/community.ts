import { randomUUID } from 'node:crypto';
import { addMilliseconds, getItem, HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { eq } from 'drizzle-orm';
import { comments, posts } from '../../../server/src/community/community.tables';
import { MembersService } from '../../../server/src/community/members/members.service';
import { PostsService } from '../../../server/src/community/posts/posts.service';
import { Database } from '../../../server/src/database/database';
import { MediaService } from '../../../server/src/media/media.service';
import { drawDemoPhoto } from './demo-photos';
import { DEMO_POSTS, type DemoPost } from './demo-posts';
import type { SeedContext } from '.';

const COMMENT_INTERVAL_MS = 12 * MINUTE_MS;

async function seedPost({ app, userIds }: SeedContext, post: DemoPost): Promise<void> {
  const { text, activity, ageH, location, scenes = [], likerIndexes = [] } = post;
  const database = app.get(Database);
  const id = randomUUID();
  const authorId = getItem(userIds, post.authorIndex);
  const createdAt = addMilliseconds(new Date(), -ageH * HOUR_MS);

  const uploads = await Promise.all(
    scenes.map((scene, index) =>
      app.get(MediaService).uploadPhoto(authorId, () => drawDemoPhoto(scene, ageH + index)),
    ),
  );
  const photoPaths = uploads.map((upload) => upload.path);
  await app.get(PostsService).createPost(authorId, { ...location, id, text, activity, photoPaths });
  for (const likerIndex of likerIndexes) {
    await app.get(PostsService).likePost(getItem(userIds, likerIndex), id);
  }
  await database
    .update(posts)
    .set({ createdAt, status: post.isHidden ? 'hidden' : 'published' })
    .where(eq(posts.id, id));

  for (const [index, [authorIndex, commentText]] of (post.comments ?? []).entries()) {
    await database.insert(comments).values({
      id: randomUUID(),
      postId: id,
      authorId: getItem(userIds, authorIndex),
      text: commentText,
      createdAt: addMilliseconds(createdAt, (index + 1) * COMMENT_INTERVAL_MS),
    });
  }
}

export async function seedCommunity(context: SeedContext): Promise<void> {
  const { app, userIds } = context;
  for (const post of DEMO_POSTS) await seedPost(context, post);
  await app.get(MembersService).followMember(getItem(userIds, 0), getItem(userIds, 1));
  await app.get(MembersService).followMember(getItem(userIds, 2), getItem(userIds, 0));
}
