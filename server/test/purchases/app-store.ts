import { AppStore } from '../../src/purchases/apple/app-store';
import type { TestServer } from '../support/test-server';
import { createJwsSigner, issueRoot } from './certificates';

export const root = issueRoot();
export const signJws = createJwsSigner(root);

/** Gives `server` the real verifier, which trusts `root`. */
export function configureAppStore(server: TestServer, isSandboxAllowed = false) {
  const rootCertificate = root.certificate;
  server.stores.apple = new AppStore({ rootCertificate, bundleId: 'app.dinfa', isSandboxAllowed });
}
