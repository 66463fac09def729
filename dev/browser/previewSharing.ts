import type { Sharing } from '@dinfa/mobile/state/dependencies/sharing';

/** Shows shared text in a dialog and downloads a shared file. */
export const previewSharing: Sharing = {
  shareText: async (text) => alert(text),
  shareFile: async ({ fileName, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
