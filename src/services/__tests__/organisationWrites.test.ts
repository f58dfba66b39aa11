import { randomUUID } from 'node:crypto';
import { createItem } from '../../../dev/api/templates';
import { seedShift } from '../../../dev/testing/attendance';
import { listPayloads } from '../../../dev/testing/outbox';
import {
  COLLEAGUE_ID,
  createWriteContext,
  ORG_ID,
  SITE_ID,
  SUPERVISOR_ID,
  TEST_SITE,
  USER_ID,
} from '../../../dev/testing/workspace';
import { listTeams } from '../../database/queries/organisation';
import { findTemplateWithItems } from '../../database/queries/templateEditing';
import type { Team } from '../../database/schema/organisation';
import { createDefaultSettings } from '../../domain/templateForm';
import { renameOrg } from '../orgs';
import { copyLastWeek } from '../shifts';
import { setSiteArchived } from '../sites';
import { createTeam, deleteTeam, editTeam } from '../teams';
import { createTemplate, duplicateTemplate } from '../templates';
import type { WriteContext } from '../writeContext';

let context: WriteContext;

beforeEach(async () => {
  context = await createWriteContext('admin');
});

async function readTeam() {
  const [team] = await context.database.read(connection => listTeams(connection, ORG_ID));
  return team as Team;
}

async function storeTeam() {
  await createTeam(context, randomUUID(), { name: 'Bakery', memberIds: [USER_ID] });
  return readTeam();
}

it('queues one entry when a new team is saved twice', async () => {
  const team = await storeTeam();

  await createTeam(context, team.id, team);

  expect(await listPayloads(context)).toHaveLength(1);
});

it('keeps a person who joined the team while its form was open', async () => {
  const team = await storeTeam();
  await editTeam(context, team, { ...team, memberIds: [USER_ID, COLLEAGUE_ID] });

  await editTeam(context, team, { ...team, memberIds: [SUPERVISOR_ID] });

  expect((await readTeam()).memberIds).toEqual([COLLEAGUE_ID, SUPERVISOR_ID]);
});

it('refuses to edit a deleted team', async () => {
  const team = await storeTeam();
  await deleteTeam(context, team);

  await expect(editTeam(context, team, team)).rejects.toMatchObject({ code: 'not_found' });
});

it('queues a new organisation name', async () => {
  await renameOrg(context, 'Quay Foods');

  expect(await listPayloads(context)).toMatchObject([{ changes: { name: 'Quay Foods' } }]);
});

it('queues the archiving of a site', async () => {
  await setSiteArchived(context, TEST_SITE, true);

  expect(await listPayloads(context)).toMatchObject([{ changes: { archived: true } }]);
});

it('adds nothing when last week is copied a second time', async () => {
  await seedShift(context, '2027-02-02T10:00:00.000Z', '2027-02-02T18:00:00.000Z');
  await copyLastWeek(context, TEST_SITE, '2027-02-08', [USER_ID]);

  await copyLastWeek(context, TEST_SITE, '2027-02-08', [USER_ID]);

  expect(await listPayloads(context)).toHaveLength(1);
});

describe('duplicateTemplate', () => {
  const item = createItem({});

  async function createCopy(name = 'Opening') {
    const [templateId, copyId] = [randomUUID(), randomUUID()];
    const settings = { ...createDefaultSettings(SITE_ID), name };
    await createTemplate(context, templateId, { settings, items: [item] });
    await duplicateTemplate(context, templateId, copyId, [SITE_ID]);
    return context.database.read(connection => findTemplateWithItems(connection, copyId));
  }

  it('adds a suffix to the name', async () => {
    expect((await createCopy()).template.name).toBe('Opening (copy)');
  });

  it('does not split a surrogate pair when it truncates the name', async () => {
    const copy = await createCopy('🧊'.repeat(50));

    expect(copy.template.name).toBe(`${'🧊'.repeat(46)} (copy)`);
  });

  it('makes the copy inactive', async () => {
    expect((await createCopy()).template.active).toBe(false);
  });

  it('copies each item under a new id', async () => {
    const { items } = await createCopy();

    expect(items).toMatchObject([{ ...item, id: expect.not.stringMatching(item.id) }]);
  });
});
