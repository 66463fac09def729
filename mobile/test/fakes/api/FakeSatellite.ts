export class FakeSatellite {
  createApi() {
    return {};
  }
}
