import { isInviteUrl, parseInviteLink } from '../inviteLink';

function createUrl(overrides: Record<string, string> = {}) {
  const query = new URLSearchParams({
    server: 'https://Shifts.example.com:443/',
    email: 'jon+shop@example.com',
    code: 'ABCDE-23456',
    ...overrides,
  });
  return `shiftproof://invite?${query}`;
}

it('reads the canonical server, the email and the code', () => {
  expect(parseInviteLink(createUrl())).toEqual({
    serverUrl: 'https://shifts.example.com',
    email: 'jon+shop@example.com',
    code: 'ABCDE-23456',
  });
});

it.each<Record<string, string>>([
  { server: '' },
  { server: 'http://shifts.example.com' },
  { server: 'https://shifts.example.com@other.example.com' },
  { email: 'jon' },
  { code: '' },
])('refuses a link with %j', overrides => {
  expect(parseInviteLink(createUrl(overrides))).toBeNull();
});

it('does not take the return from single sign-on for an invite', () => {
  expect(isInviteUrl('shiftproof://sso?code=abc')).toBe(false);
});
