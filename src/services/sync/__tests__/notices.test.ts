import { randomUUID } from 'node:crypto';
import type { StandInServer } from '../../../../dev/standIns/server/standInServer';
import { signInPhone, startServer, type SyncedPhone } from '../../../../dev/testing/syncedPhone';
import { COLLEAGUE_ID, ORG_ID, USER_ID } from '../../../../dev/testing/workspace';
import { dismissNotice } from '../notices';

const VERSION_ID = randomUUID();

let server: StandInServer;
let phone: SyncedPhone;

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
});

async function pullVersion(createdBy: string, overridden: boolean) {
  const content = { templateId: 'template', number: 2, name: 'Opening', items: [] };
  const origin = { id: VERSION_ID, orgId: ORG_ID, createdBy, createdAt: new Date().toISOString() };
  server.api.store.save('templateVersions', { ...content, ...origin, overridden });
  await phone.sync();
}

describe('an overridden template version', () => {
  it('leaves a notice for its author', async () => {
    await pullVersion(USER_ID, false);

    await pullVersion(USER_ID, true);

    expect((await phone.readQueue()).notices).toMatchObject([{ label: 'Template: Opening' }]);
  });

  it('leaves no notice for a colleague', async () => {
    await pullVersion(COLLEAGUE_ID, false);

    await pullVersion(COLLEAGUE_ID, true);

    expect((await phone.readQueue()).notices).toEqual([]);
  });

  it('leaves no notice on a phone that never had it', async () => {
    await pullVersion(USER_ID, true);

    expect((await phone.readQueue()).notices).toEqual([]);
  });

  it('does not bring back a dismissed notice', async () => {
    await pullVersion(USER_ID, false);
    await pullVersion(USER_ID, true);
    await dismissNotice(phone.database, VERSION_ID);

    await pullVersion(USER_ID, true);

    expect((await phone.readQueue()).notices).toEqual([]);
  });
});
