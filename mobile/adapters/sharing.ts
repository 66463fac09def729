import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../state/dependencies/sharing';

export const sharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ fileName, mimeType, text }) => {
    // The receiving app may read the file after the sheet closes, so the system cleans it up.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
