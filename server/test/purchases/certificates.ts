import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { INTERMEDIATE_OID, RECEIPT_SIGNER_OID } from '../../src/purchases/apple/signed-data';

const TAGS = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  utf8String: 0x0c,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
  version: 0xa0,
  extensions: 0xa3,
};
const OIDS = { commonName: '550403', basicConstraints: '551d13', ecdsaSha256: '2a8648ce3d040302' };

function encodeDer(type: keyof typeof TAGS, ...parts: Buffer[]) {
  const content = Buffer.concat(parts);
  const { length } = content;
  const longLength = length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.from([TAGS[type], ...(length < 0x80 ? [length] : longLength), ...content]);
}

function encodeOid(hex: string) {
  return encodeDer('oid', Buffer.from(hex, 'hex'));
}

function encodeName(name: string) {
  const text = encodeDer('utf8String', Buffer.from(name));
  return encodeDer(
    'sequence',
    encodeDer('set', encodeDer('sequence', encodeOid(OIDS.commonName), text)),
  );
}

export function encodeExtension(oid: string, value = encodeDer('null')) {
  return encodeDer('sequence', encodeOid(oid), encodeDer('octetString', value));
}

export const AUTHORITY_EXTENSION = encodeExtension(
  OIDS.basicConstraints,
  encodeDer('sequence', encodeDer('boolean', Buffer.of(0xff))),
);

/** Issues a P-256 certificate, self-signed without `issuer`. `validTo` is an ASN.1 UTCTime. */
function issueCertificate({ name, issuer = undefined, extensions, validTo = '400101000000Z' }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const algorithm = encodeDer('sequence', encodeOid(OIDS.ecdsaSha256));
  const validity = ['200101000000Z', validTo].map((time) =>
    encodeDer('utcTime', Buffer.from(time)),
  );
  const signedFields = encodeDer(
    'sequence',
    encodeDer('version', encodeDer('integer', Buffer.of(2))),
    encodeDer('integer', Buffer.of(1)),
    algorithm,
    encodeName(signer.name),
    encodeDer('sequence', ...validity),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeDer('extensions', encodeDer('sequence', ...extensions)),
  );
  const signature = encodeDer(
    'bitString',
    Buffer.of(0),
    sign('sha256', signedFields, signer.privateKey),
  );
  const certificate = new X509Certificate(
    encodeDer('sequence', signedFields, algorithm, signature),
  );
  return { name, privateKey, certificate };
}

export function issueRoot() {
  return issueCertificate({ name: 'Test root', extensions: [AUTHORITY_EXTENSION] });
}

/** Issues a chain in the App Store's shape, and returns a function that signs a JWS with it. */
export function createJwsSigner(root, overrides: { leaf?: object; intermediate?: object } = {}) {
  const intermediate = issueCertificate({
    name: 'Test intermediate',
    issuer: root,
    extensions: [AUTHORITY_EXTENSION, encodeExtension(INTERMEDIATE_OID)],
    ...overrides.intermediate,
  });
  const leaf = issueCertificate({
    name: 'Test leaf',
    issuer: intermediate,
    extensions: [encodeExtension(RECEIPT_SIGNER_OID)],
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );

  return function signJws(payload: object) {
    const signedText = [{ alg: 'ES256', x5c }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
    return `${signedText}.${sign('sha256', Buffer.from(signedText), key).toString('base64url')}`;
  };
}
