export const qrScanner = {};
