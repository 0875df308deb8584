import {generateKeyPairSync} from 'node:crypto';

const {publicKey, privateKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

/** A made-up developer account, which the Apple mocks accept. */
export const CREDENTIALS = {
  bundleId: 'test.workoutpartner',
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  privateKey: privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
};

export const ACCOUNT_PUBLIC_KEY = publicKey;
