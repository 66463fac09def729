export class FakeQrScanner {}
