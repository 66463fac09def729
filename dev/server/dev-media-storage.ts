import { DirectoryMediaStorage } from '../../server/src/media/directory-media-storage';
import type { MediaStorage } from '../../server/src/media/media-storage';

/** Relative to the repository root, where npm runs the dev commands. */
const DEV_MEDIA_DIRECTORY = 'dev/.data/media';

export function createDevMediaStorage(): MediaStorage {
  return new DirectoryMediaStorage(DEV_MEDIA_DIRECTORY);
}
