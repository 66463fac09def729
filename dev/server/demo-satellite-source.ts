export function createDevSatelliteSource(): object {
  return {};
}
