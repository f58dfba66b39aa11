import { describeSkippedEmails, newInviteSchema, parseEmailList } from '../inviteForm';

const JON = 'jon@example.com';
const AMY = 'amy@example.com';

function getProblem(emails: string) {
  const { error } = newInviteSchema.safeParse({ emails, role: 'admin', siteIds: [], teamIds: [] });
  return error?.issues[0]?.message;
}

function createList(count: number) {
  return Array.from({ length: count }, (_, index) => `user${index}@example.com`).join(',');
}

it.each([
  `${JON},${AMY}`,
  ` ${JON} ; ${AMY}; `,
  `${JON}\r\n\r\n${AMY}\n`,
  `${JON}\t${AMY}`,
  `${JON} ${AMY}`,
  `Jon Park <${JON}>, Amy Wu <${AMY}>`,
  `Jon Park <${JON}> Amy Wu <${AMY}>`,
  `"Park, Jon" <${JON}>; Wu, Amy <${AMY}>`,
  `${JON}, Amy Wu <${AMY}>`,
  `"${JON}" <${JON}>, <${AMY}>`,
  `${JON}<${JON}>,Amy<${AMY}>`,
  `mailto:${JON}, AMY@Example.com, ${AMY}`,
])('reads both addresses from %j', text => {
  expect(parseEmailList(text)).toEqual({ emails: [JON, AMY], invalidEntries: [] });
});

it.each(["o'neil@example.com", 'jon+shop@example.com'])('keeps the punctuation of %s', email => {
  expect(parseEmailList(email).emails).toEqual([email]);
});

it('names each invalid entry', () => {
  expect(getProblem(`${JON}, Amy Wu, sam@example; Lee <lee>`)).toBe(
    'Not a valid email: “Amy Wu”, “sam@example”, “lee”.',
  );
});

it('does not take a mistyped address for part of the next name', () => {
  expect(parseEmailList(`jon.example.com, Amy Wu <${AMY}>`).invalidEntries).toEqual([
    'jon.example.com',
  ]);
});

it('asks for an address when there is none', () => {
  expect(getProblem(' ,\n')).toMatch(/Enter an email/);
});

it('accepts 50 addresses', () => {
  expect(getProblem(createList(50))).toBeUndefined();
});

it('states the limit for 51 addresses', () => {
  expect(getProblem(createList(51))).toBe('Invite up to 50 people at a time. This list has 51.');
});

it('refuses a very long paste', () => {
  expect(getProblem('a '.repeat(100_000))).toMatch(/too long/);
});

it('names each address that the server skipped', () => {
  const response = { invitedEmails: [AMY], memberEmails: [JON], invalidEmails: ['a..b@c.de'] };

  expect(describeSkippedEmails(response)).toBe(
    `Already a member: ${JON}. Not a valid email: “a..b@c.de”.`,
  );
});
