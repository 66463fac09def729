import type { DocumentPicker, PickedFile } from '../../state/dependencies/documentPicker';

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks. Null cancels the picker. */
  file: PickedFile | null = null;

  pickFile = async () => this.file;

  setTextFile(name: string, text: string) {
    const bytes = Uint8Array.from(Buffer.from(text));
    this.file = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }
}
