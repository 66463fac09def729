export class FakeMediaStorage {}
