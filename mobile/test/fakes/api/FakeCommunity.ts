export class FakeCommunity {
  createApi() {
    return {};
  }
}
