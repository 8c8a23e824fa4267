import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SignJWT } from 'jose';

const OPENSSL_CONFIG = `
[req]
distinguished_name = req
[root]
basicConstraints = critical, CA:true
[intermediate]
basicConstraints = critical, CA:true
1.2.840.113635.100.6.2.1 = ASN1:NULL
[store]
1.2.840.113635.100.6.11.1 = ASN1:NULL
[developer]
basicConstraints = CA:false
`;

/**
 * Creates a certificate hierarchy shaped like Apple's, with the `openssl` command. `store` signs
 * like the App Store. `developer` has the same issuer, but lacks the App Store's extension.
 */
export function createAppleSigners() {
  const directory = mkdtempSync(join(tmpdir(), 'pinecap-test-'));
  const readFile = (fileName: string) => readFileSync(join(directory, fileName));
  const runOpenssl = (command: string) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });

  function issueCertificate(name: string, issuerName?: string): X509Certificate {
    const signingOptions = issuerName
      ? `-CA ${issuerName}.pem -CAkey ${issuerName}.key -CAcreateserial`
      : `-signkey ${name}.key`;
    runOpenssl(`ecparam -genkey -name prime256v1 -noout -out ${name}.key`);
    runOpenssl(`req -new -config config -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    runOpenssl(
      `x509 -req -sha256 -in ${name}.csr -extfile config -extensions ${name} ${signingOptions} -out ${name}.pem`,
    );
    return new X509Certificate(readFile(`${name}.pem`));
  }

  function createSigner(name: string, issuers: X509Certificate[]) {
    const chain = [issueCertificate(name, 'intermediate'), ...issuers];
    const x5c = chain.map(({ raw }) => raw.toString('base64'));
    const privateKey = createPrivateKey(readFile(`${name}.key`));
    return (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(privateKey);
  }

  try {
    writeFileSync(join(directory, 'config'), OPENSSL_CONFIG);
    const root = issueCertificate('root');
    const issuers = [issueCertificate('intermediate', 'root'), root];
    return {
      rootCertificate: root.raw,
      signAsStore: createSigner('store', issuers),
      signAsDeveloper: createSigner('developer', issuers),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
