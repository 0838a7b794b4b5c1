import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startStandIn } from './standIn.js';

const ACCOUNT = 'push@sample.iam.gserviceaccount.com';
const FCM_ERROR = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

export const fcmError = (code, errorCode, headers) => [
  code,
  { error: { code, message: 'Refused.', details: [{ '@type': FCM_ERROR, errorCode }] } },
  headers,
];

export async function startFcm(now = Date.now) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const delivered = [];
  /** Each access token's expiry. */
  const accessTokens = new Map();

  async function grant(form) {
    const expected = {
      issuer: ACCOUNT,
      audience: `${standIn.url}/token`,
      currentDate: new Date(now()),
    };
    const verified = await jwtVerify(form.get('assertion'), publicKey, expected).catch(() => null);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      verified?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValid) return [400, { error: 'invalid_grant' }];
    const access_token = randomUUID();
    accessTokens.set(`Bearer ${access_token}`, now() + 3_599_000);
    return [200, { access_token, expires_in: 3599, token_type: 'Bearer' }];
  }

  const standIn = await startStandIn(({ path, headers, body }) => {
    if (path === '/token') return grant(new URLSearchParams(body));
    if (path !== '/v1/projects/sample/messages:send') return [404, { error: { code: 404 } }];
    if (!(accessTokens.get(headers.authorization) > now())) {
      return [401, { error: { code: 401, status: 'UNAUTHENTICATED' } }];
    }
    const { message } = JSON.parse(body);
    const isValid =
      Object.values(message.data).every((value) => typeof value === 'string') &&
      /^\d+s$/.test(message.android.ttl);
    if (!isValid) return fcmError(400, 'INVALID_ARGUMENT');
    delivered.push({ ...message, at: new Date(now()).toISOString() });
    return [200, { name: `projects/sample/messages/${delivered.length}` }];
  });

  const account = {
    type: 'service_account',
    project_id: 'sample',
    private_key_id: 'k1',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    client_email: ACCOUNT,
    token_uri: `${standIn.url}/token`,
  };
  return {
    ...standIn,
    delivered,
    accessTokens,
    settings: {
      FCM_URL: standIn.url,
      FCM_KEY_FILE: standIn.keyFile('account.json', JSON.stringify(account)),
    },
    deliveredTo: (token) => delivered.filter((message) => message.token === token),
  };
}
