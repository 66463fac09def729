import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '../state/dependencies/documentPicker';

export const documentPicker: DocumentPicker = {
  pickFile: async () => {
    // No MIME type filter: file providers often report GPX and GeoJSON as a generic binary type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
