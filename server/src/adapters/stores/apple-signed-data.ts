import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers, so only these extensions mark the App Store's own chain.
/** DER encoding of OID 1.2.840.113635.100.6.11.1. */
const LEAF_MARKER = Buffer.from('060a2a864886f76364060b01', 'hex');
/** DER encoding of OID 1.2.840.113635.100.6.2.1. */
const INTERMEDIATE_MARKER = Buffer.from('060a2a864886f76364060201', 'hex');

const signedDateSchema = z.object({ signedDate: z.number() });

/** Returns the payload of `jws`. Throws unless the App Store signed it under `root`. */
export async function verifyAppleSignedData(jws: string, root: X509Certificate): Promise<unknown> {
  const payload = decodeJwt(jws);
  const { signedDate } = signedDateSchema.parse(payload);
  const [leaf, intermediate] = (decodeProtectedHeader(jws).x5c ?? []).map(
    (base64) => new X509Certificate(Buffer.from(base64, 'base64')),
  );
  if (!leaf || !intermediate) throw new Error('x5c must contain a leaf and an intermediate');

  const isTrusted =
    leaf.raw.includes(LEAF_MARKER) &&
    intermediate.raw.includes(INTERMEDIATE_MARKER) &&
    isIssuedBy(leaf, intermediate) &&
    isIssuedBy(intermediate, root) &&
    [leaf, intermediate].every((certificate) => isValidAt(certificate, signedDate));
  if (!isTrusted) throw new Error('x5c is not a certificate chain of the App Store');

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}
