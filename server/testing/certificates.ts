import {X509Certificate, generateKeyPairSync} from 'node:crypto';
import {KJUR} from 'jsrsasign';

interface Issuer {
  name: string;
  key: string;
}

/** An X.509 certificate with a new P-256 key, self-signed unless an issuer is given. */
export const issueCertificate = (
  name: string,
  extensions: object[],
  issuer?: Issuer,
) => {
  const {publicKey, privateKey: key} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: {type: 'spki', format: 'pem'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: {int: 1},
    subject: {str: `/CN=${name}`},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.key ?? key,
  }).getPEM();
  return {name, key, pem, der: new X509Certificate(pem).raw};
};
