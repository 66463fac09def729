import type { MediaStorage } from '../../src/media/media-storage';

export class FakeMediaStorage implements MediaStorage {
  readonly files = new Map<string, Buffer>();
  isFailing = false;

  async writeFile(fileName: string, bytes: Buffer) {
    this.assertAvailable();
    this.files.set(fileName, bytes);
  }

  async readFile(fileName: string) {
    this.assertAvailable();
    return this.files.get(fileName) ?? null;
  }

  async deleteFile(fileName: string) {
    this.assertAvailable();
    this.files.delete(fileName);
  }

  private assertAvailable() {
    if (this.isFailing) throw new Error('FakeMediaStorage is failing');
  }
}
