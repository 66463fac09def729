import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaStorage } from './media-storage';

export class DirectoryMediaStorage implements MediaStorage {
  constructor(private readonly directory: string) {}

  async writeFile(fileName: string, bytes: Buffer): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await writeFile(join(this.directory, fileName), bytes, { flush: true });
  }

  async readFile(fileName: string): Promise<Buffer | null> {
    try {
      return await readFile(join(this.directory, fileName));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
      throw error;
    }
  }

  deleteFile(fileName: string): Promise<void> {
    return rm(join(this.directory, fileName), { force: true });
  }
}
