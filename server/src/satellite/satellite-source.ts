export abstract class SatelliteSource {}
