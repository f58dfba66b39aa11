import { getQueryParameter } from '../utils/urls';
import { inviteLookupSchema } from './accountForms';
import { isSecureServerUrl, parseServerUrl } from './serverUrl';

export interface InviteLink {
  serverUrl: string;
  email: string;
  code: string;
}

export function isInviteUrl(url: string): boolean {
  return /^shiftproof:\/\/invite\b/i.test(url);
}

/** Returns null if a part is missing, or if the server would get passwords unencrypted. */
export function parseInviteLink(url: string): InviteLink | null {
  const serverUrl = parseServerUrl(getQueryParameter(url, 'server') ?? '');
  const { data } = inviteLookupSchema.safeParse({
    email: getQueryParameter(url, 'email'),
    code: getQueryParameter(url, 'code'),
  });
  return data && serverUrl && isSecureServerUrl(serverUrl) ? { serverUrl, ...data } : null;
}
