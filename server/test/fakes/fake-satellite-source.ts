export class FakeSatelliteSource {}
