import { z } from 'zod';

export const mediaPathSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{32}\.jpg$/, 'must be a path that POST /media returned');

export const mediaUploadSchema = z.object({ path: mediaPathSchema });
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export function getThumbnailPath(mediaPath: string): string {
  return mediaPath.replace(/\.jpg$/, '.thumbnail.jpg');
}
