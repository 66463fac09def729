export const previewDocumentPicker = {};
