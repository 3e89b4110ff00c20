import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generate as generateCertificate } from 'selfsigned';

export const MOCK_HOST = '127.0.0.1';
export const APNS_IDENTITY = {
  keyId: 'MOCKKEY001',
  teamId: 'MOCKTEAM01',
  bundleId: 'gr.fanari.app',
};
export const FCM_IDENTITY = { projectId: 'fanari-mock', clientEmail: 'push@example.com' };

const IP_ADDRESS_NAME_TYPE = 7;

interface KeyPair {
  publicKey: KeyObject;
  privateKey: KeyObject;
}

interface Credentials {
  tls: { key: string; cert: string };
  apnsKeys: KeyPair;
  fcmKeys: KeyPair;
}

export async function generateCredentials(): Promise<Credentials> {
  const certificate = await generateCertificate([{ name: 'commonName', value: 'Push mock' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: MOCK_HOST }] },
    ],
  });
  return {
    tls: { key: certificate.private, cert: certificate.cert },
    apnsKeys: generateKeyPairSync('ec', { namedCurve: 'P-256' }),
    fcmKeys: generateKeyPairSync('rsa', { modulusLength: 2048 }),
  };
}

/** Writes the files that the providers would issue, and returns the server's settings for them. */
export function writeCredentialFiles(
  { tls, apnsKeys, fcmKeys }: Credentials,
  { directory, apnsUrl, fcmUrl }: { directory: string; apnsUrl: string; fcmUrl: string },
): Record<string, string> {
  const writeFile = (name: string, content: string): string => {
    const filePath = path.resolve(directory, name);
    writeFileSync(filePath, content);
    return filePath;
  };
  const serviceAccount = {
    type: 'service_account',
    project_id: FCM_IDENTITY.projectId,
    client_email: FCM_IDENTITY.clientEmail,
    private_key: exportPrivateKey(fcmKeys),
    token_uri: `${fcmUrl}/token`,
  };

  mkdirSync(directory, { recursive: true });
  return {
    APNS_URL: apnsUrl,
    APNS_KEY_FILE: writeFile('apns-key.p8', exportPrivateKey(apnsKeys)),
    APNS_KEY_ID: APNS_IDENTITY.keyId,
    APNS_TEAM_ID: APNS_IDENTITY.teamId,
    APNS_BUNDLE_ID: APNS_IDENTITY.bundleId,
    FCM_URL: fcmUrl,
    FCM_SERVICE_ACCOUNT_FILE: writeFile('fcm-account.json', JSON.stringify(serviceAccount)),
    PUSH_CA_FILE: writeFile('push-ca.pem', tls.cert),
  };
}

function exportPrivateKey({ privateKey }: KeyPair): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
