import type { KeyObject } from 'node:crypto';

import jsonwebtoken, { type Jwt, type VerifyOptions } from 'jsonwebtoken';

/** Returns undefined unless the signature and the claims in `options` are valid. */
export function verifyJwt(token: string, key: KeyObject, options: VerifyOptions): Jwt | undefined {
  try {
    return jsonwebtoken.verify(token, key, { ...options, maxAge: '1h', complete: true });
  } catch {
    return undefined;
  }
}

/** Returns undefined for malformed JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
