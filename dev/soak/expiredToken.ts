import { createHmac } from 'node:crypto';
import { JWT_SECRET } from '../services/backend';

/** Returns `token` as the server would have signed it with an expiry one minute ago. */
export function createExpiredToken(token: string): string {
  const [header, claims = ''] = token.split('.');
  const expiredClaims = {
    ...JSON.parse(Buffer.from(claims, 'base64url').toString()),
    exp: Math.floor(Date.now() / 1000) - 60,
  };
  const content = `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}`;
  return `${content}.${createHmac('sha256', JWT_SECRET).update(content).digest('base64url')}`;
}
