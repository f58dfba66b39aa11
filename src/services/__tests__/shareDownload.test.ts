import { createCaptivePortalPage } from '../../../dev/standIns/server/standInServer';
import { createMemoryShareSheet } from '../../../dev/testing/memoryShareSheet';
import { signInPhone, startServer } from '../../../dev/testing/syncedPhone';
import { sanitizeFileName, shareDownload } from '../shareDownload';

const FILE = { url: '/me', fileName: 'me.json', mimeType: 'application/json' };

describe('shareDownload', () => {
  let server;
  let shareSheet;
  let share;

  beforeEach(async () => {
    server = await startServer();
    shareSheet = createMemoryShareSheet();
    const { apiClient } = await signInPhone(server);
    share = () => shareDownload(shareSheet, apiClient, FILE, jest.fn());
  });

  it('opens the sheet with the name and type of the file', async () => {
    await share();

    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'me.json', mimeType: FILE.mimeType },
    ]);
  });

  it('refreshes an expired access token', async () => {
    server.api.expireAccessTokens();

    await share();

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });

  it.each([
    ['a refusal', { status: 404, body: { code: 'pack_expired', message: '' } }, 'pack_expired'],
    ['a captive portal', createCaptivePortalPage(200), 'unexpected_response'],
    ['a 503', createCaptivePortalPage(503), 'server_failure'],
    ['a dropped connection', 'drop', 'download_failed'],
  ])('shares nothing after %s', async (_, result, code) => {
    server.injectFault('/me', () => result);

    await expect(share()).rejects.toMatchObject({ code });
    expect(shareSheet.sharedFiles).toEqual([]);
  });
});

it.each([
  ['../Open/close: "A".pdf', 'Open close A.pdf'],
  ['Ελένη 王芳.csv', 'Ελένη 王芳.csv'],
  ['???.pdf', 'Shiftproof.pdf'],
  [`${'🧊'.repeat(100)}.pdf`, `${'🧊'.repeat(60)}.pdf`],
])('sanitizes the file name %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
