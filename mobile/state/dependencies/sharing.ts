export interface TextFile {
  /** A base name with an extension and no path separator. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Opens the system's share sheet. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
}
