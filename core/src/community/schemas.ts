import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timeSchema } from '../common';
import { latitudeSchema, longitudeSchema, type LatLon } from '../geometry';
import {
  MAX_COMMENT_LENGTH,
  MAX_LOCATION_LABEL_LENGTH,
  MAX_POST_PHOTO_COUNT,
  MAX_POST_TEXT_LENGTH,
  MAX_REPORT_REASON_LENGTH,
} from './limits';
import { mediaPathSchema } from './media';

/** The part of a user that appears beside their content. */
export const authorSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  isSupporter: z.boolean(),
});
export type Author = z.infer<typeof authorSchema>;
export const authorPageSchema = createPageSchema(authorSchema);

export const memberSchema = authorSchema.extend({
  createdAt: timeSchema,
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Whether the caller follows this member. */
  isFollowed: z.boolean(),
  /** Whether the caller has blocked this member. */
  isBlocked: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const postActivitySchema = z.enum(['planting', 'harvest', 'weather', 'other']);
export type PostActivity = z.infer<typeof postActivitySchema>;

/** `pending` exists only on the phone, for content in the write queue. */
export const contentStatusSchema = z.enum(['pending', 'published', 'hidden', 'deleted']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** The fields of a new post other than its id and photos. */
export const postDetailsSchema = z.object({
  text: createTextSchema(0, MAX_POST_TEXT_LENGTH).default(''),
  activity: postActivitySchema,
  lat: latitudeSchema.nullish(),
  lon: longitudeSchema.nullish(),
  locationLabel: createTextSchema(0, MAX_LOCATION_LABEL_LENGTH).nullish(),
});
export type PostDetails = z.infer<typeof postDetailsSchema>;

export function hasPostContent(text: string, photoCount: number): boolean {
  return text.trim() !== '' || photoCount > 0;
}

export function getPostPoint({ lat, lon }: Pick<PostDetails, 'lat' | 'lon'>): LatLon | null {
  return typeof lat === 'number' && typeof lon === 'number' ? { lat, lon } : null;
}

export const newPostSchema = postDetailsSchema
  .extend({
    id: idSchema,
    photoPaths: z
      .array(mediaPathSchema)
      .max(MAX_POST_PHOTO_COUNT)
      .refine((paths) => new Set(paths).size === paths.length, 'must not repeat a path')
      .default([]),
  })
  .refine((post) => hasPostContent(post.text, post.photoPaths.length), {
    path: ['text'],
    message: 'must not be empty when photoPaths is empty',
  })
  .refine((post) => (typeof post.lat === 'number') === (typeof post.lon === 'number'), {
    path: ['lat'],
    message: 'must be given together with lon',
  });
export type NewPost = z.infer<typeof newPostSchema>;

const contentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: authorSchema,
  text: z.string(),
  status: contentStatusSchema,
  createdAt: timeSchema,
});

export const postSchema = contentSchema.extend({
  activity: postActivitySchema,
  photoPaths: z.array(z.string()),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  locationLabel: z.string().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  /** Whether the caller likes this post. */
  isLiked: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;
export const postPageSchema = createPageSchema(postSchema);

export const commentTextSchema = createTextSchema(1, MAX_COMMENT_LENGTH);

export const newCommentSchema = z.object({ id: idSchema, text: commentTextSchema });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = contentSchema.extend({ postId: idSchema, deleted: z.boolean() });
export type PostComment = z.infer<typeof commentSchema>;
export const commentPageSchema = createPageSchema(commentSchema);

export const reportTargetTypeSchema = z.enum(['post', 'comment']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportInputSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: createTextSchema(1, MAX_REPORT_REASON_LENGTH),
});

export const newReportSchema = reportInputSchema.extend({ id: idSchema });
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, 'targetType' | 'targetId'>;

export const reportSchema = newReportSchema.extend({ reporterId: idSchema, createdAt: timeSchema });
export type ContentReport = z.infer<typeof reportSchema>;
