import type { FakeNetwork } from '../../mobile/test/fakes/FakeNetwork';

const nodeFetch = globalThis.fetch;

/** Makes `fetch` behave as on the phone: it fails while `network` is offline. */
export function installPhoneFetch(network: FakeNetwork) {
  globalThis.fetch = async (url, options) => {
    if (!network.isOnline) throw new TypeError('Network request failed');
    return nodeFetch(url, options);
  };
}
