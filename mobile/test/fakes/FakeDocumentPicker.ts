export class FakeDocumentPicker {}
