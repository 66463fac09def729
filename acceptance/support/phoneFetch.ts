import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import type { FakeNetwork } from '../../mobile/test/fakes/FakeNetwork';

// jest-expo replaces this module with an empty mock.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const nodeFetch = globalThis.fetch;

async function encodeFormRequest(options: RequestInit) {
  const { body, boundary } = await convertFormDataAsync(options.body);
  const contentType = `multipart/form-data; boundary=${boundary}`;
  return { ...options, body, headers: { ...options.headers, 'content-type': contentType } };
}

/**
 * Makes `fetch` behave as on the phone: it fails while `network` is offline, and forms go through
 * the phone's `FormData` and the encoder of expo/fetch.
 */
export function installPhoneFetch(network: FakeNetwork) {
  globalThis.FormData = installFormDataPatch(NativeFormData);
  globalThis.fetch = async (url, options) => {
    if (!network.isOnline) throw new TypeError('Network request failed');
    const isForm = options?.body instanceof FormData;
    return nodeFetch(url, isForm ? await encodeFormRequest(options) : options);
  };
}
