/** Stores JPEG files by name. Every method rejects when the storage fails. */
export abstract class MediaStorage {
  abstract writeFile(fileName: string, bytes: Buffer): Promise<void>;
  /** Resolves with null when the file does not exist. */
  abstract readFile(fileName: string): Promise<Buffer | null>;
  /** Succeeds also when the file does not exist. */
  abstract deleteFile(fileName: string): Promise<void>;
}
