export class FakeStations {
  createApi() {
    return {};
  }
}
