export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Opens the system's file picker. Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
