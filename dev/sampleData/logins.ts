// The preview's panel imports this file, so it must not import anything from Node.

export interface TestLogin {
  displayName: string;
  email: string;
  password: string;
  description: string;
}

export const SAMPLE_PASSWORD = 'shiftproof-demo';

export const TEST_LOGINS: TestLogin[] = [
  {
    displayName: 'Maya Osei',
    email: 'maya@example.com',
    password: SAMPLE_PASSWORD,
    description: 'Worker at Canal Street',
  },
  {
    displayName: 'Jon Park',
    email: 'jon@example.com',
    password: SAMPLE_PASSWORD,
    description: 'Worker at Canal Street, late shift',
  },
  {
    displayName: 'Dana Lee',
    email: 'dana@example.com',
    password: SAMPLE_PASSWORD,
    description: 'Supervisor of two sites, also in a second organisation',
  },
  {
    displayName: 'Priya Shah',
    email: 'priya@example.com',
    password: SAMPLE_PASSWORD,
    description: 'Admin of Harbour Foods',
  },
];
