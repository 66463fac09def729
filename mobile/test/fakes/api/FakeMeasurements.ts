export class FakeMeasurements {
  createApi() {
    return {};
  }
}
