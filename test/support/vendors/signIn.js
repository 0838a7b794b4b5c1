import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { exportJWK, jwtVerify, SignJWT } from 'jose';
import { startStandIn } from './standIn.js';

const APPLE = 'https://appleid.apple.com';
const APP_ID = 'app.sobriety.tracker';
const GOOGLE_CLIENT = 'sample-web.apps.googleusercontent.com';

/** Signs identity tokens, and publishes the key that checks them. */
async function issuer(usualClaims) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    published: { keys: [{ ...(await exportJWK(publicKey)), kid: 'k1', alg: 'RS256', use: 'sig' }] },
    sign(claims, { key = privateKey, ...header } = {}) {
      const iat = Math.floor(Date.now() / 1000);
      return new SignJWT({ iat, exp: iat + 600, sub: randomUUID(), ...usualClaims, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'k1', ...header })
        .sign(key);
    },
  };
}

export async function startGoogle() {
  const { published, sign } = await issuer({ iss: 'accounts.google.com', aud: GOOGLE_CLIENT });
  const standIn = await startStandIn(() => [200, published]);
  return {
    ...standIn,
    settings: {
      GOOGLE_KEYS_URL: `${standIn.url}/oauth2/v3/certs`,
      GOOGLE_CLIENT_IDS: `sample-ios.apps.googleusercontent.com, ${GOOGLE_CLIENT}`,
    },
    /** What a phone sends after signing in. */
    proof: async (claims, signing) => ({ identityToken: await sign(claims, signing) }),
  };
}

export async function startApple(now = Date.now) {
  const { published, sign } = await issuer({ iss: APPLE, aud: APP_ID });
  const team = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Map();
  const refreshTokens = new Set();

  const isClient = (form) =>
    jwtVerify(form.client_secret, team.publicKey, {
      algorithms: ['ES256'],
      issuer: 'TEAM',
      subject: APP_ID,
      audience: APPLE,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(now()),
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === 'KEY' && form.client_id === APP_ID,
      () => false,
    );

  const standIn = await startStandIn(async ({ path, body }) => {
    if (path === '/auth/keys') return [200, published];
    const form = Object.fromEntries(new URLSearchParams(body));
    if (!(await isClient(form))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke') {
      if (form.token_type_hint === 'refresh_token') refreshTokens.delete(form.token);
      return [200, ''];
    }
    const id_token = form.grant_type === 'authorization_code' && codes.get(form.code);
    codes.delete(form.code);
    if (!id_token) return [400, { error: 'invalid_grant' }];
    const refresh_token = randomUUID();
    refreshTokens.add(refresh_token);
    return [200, { access_token: randomUUID(), token_type: 'Bearer', refresh_token, id_token }];
  });

  const pem = team.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return {
    ...standIn,
    /** Those issued and not revoked. */
    refreshTokens,
    settings: {
      APPLE_URL: standIn.url,
      APPLE_CLIENT_ID: APP_ID,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_KEY_FILE: standIn.keyFile('AuthKey.p8', pem),
    },
    /** What a phone sends after signing in. */
    async proof(claims, signing) {
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      const identityToken = await sign({ nonce: hash('sha256', nonce), ...claims }, signing);
      codes.set(authorizationCode, identityToken);
      return { identityToken, nonce, authorizationCode };
    },
  };
}
