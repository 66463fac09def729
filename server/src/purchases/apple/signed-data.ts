import { verify, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { assertReceipt, parseReceiptJson } from '../receipt-checks';
import { listExtensionOids } from './certificate-extensions';

/** 1.2.840.113635.100.6.11.1 */
export const RECEIPT_SIGNER_OID = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
export const INTERMEDIATE_OID = '2a864886f76364060201';

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));

/** The third certificate is the sender's copy of the root, which proves nothing. */
const headerSchema = z.object({
  alg: z.literal('ES256'),
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});

const signedDateSchema = z.object({ signedDate: z.number() });

interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/** Apple's root also signs developers' certificates. The OIDs single out the App Store's own. */
function assertTrustedChain(
  { leaf, intermediate, root }: CertificateChain,
  signedAtMs: number,
): void {
  assertReceipt(
    isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate),
    'x5c does not lead to the configured root certificate',
  );
  assertReceipt(
    listExtensionOids(leaf).includes(RECEIPT_SIGNER_OID) &&
      listExtensionOids(intermediate).includes(INTERMEDIATE_OID),
    'x5c lacks the App Store certificate extensions',
  );
  assertReceipt(
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAtMs)),
    `x5c has a certificate that is not valid at signedDate ${signedAtMs}`,
  );
}

/** Verifies a compact JWS from the App Store and returns its payload. */
export function verifySignedData<Payload>(
  jws: string,
  root: X509Certificate,
  payloadSchema: z.ZodType<Payload>,
): Payload {
  const [header, payload, signature] = jws.split('.');
  assertReceipt(header && payload && signature, 'The signed data is not a compact JWS');
  const headerJson = Buffer.from(header, 'base64url').toString();
  const payloadJson = Buffer.from(payload, 'base64url').toString();

  const [leaf, intermediate] = parseReceiptJson(headerJson, headerSchema, 'The JWS header').x5c;
  const { signedDate } = parseReceiptJson(payloadJson, signedDateSchema, 'The JWS payload');
  assertTrustedChain({ leaf, intermediate, root }, signedDate);

  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: leaf.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  assertReceipt(isSigned, 'The JWS signature does not match its payload');
  return parseReceiptJson(payloadJson, payloadSchema, 'The JWS payload');
}
