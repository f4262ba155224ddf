import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@etudio/dev/fixtures/temporaryDirectory.js';

/** Creates a P-256 key and its certificate with OpenSSL 3, signed by `issuer` or else by itself. */
export function createCertificate(commonName, { issuer, extension } = {}) {
  const directory = createTemporaryDirectory();
  const keyPath = path.join(directory, 'key.pem');
  const certificatePath = path.join(directory, 'certificate.pem');
  const options = [
    ['-x509', '-nodes', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-subj', `/CN=${commonName}`],
    ['-keyout', keyPath, '-out', certificatePath],
    issuer ? ['-CA', issuer.certificatePath, '-CAkey', issuer.keyPath] : [],
    extension ? ['-addext', extension] : [],
  ];
  execFileSync('openssl', ['req', ...options.flat()], { stdio: 'pipe' });
  const certificate = new X509Certificate(readFileSync(certificatePath));
  return { keyPath, certificatePath, privateKey: readFileSync(keyPath, 'utf8'), certificate };
}
