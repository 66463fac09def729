export const previewPhotos = {};
