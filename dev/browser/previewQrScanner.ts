export const previewQrScanner = {};
