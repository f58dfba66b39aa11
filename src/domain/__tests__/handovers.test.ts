import { appendOlderRecords, selectWaitingHandovers } from '../handovers';

const NOW = new Date('2027-01-11T06:00:00Z');

function createHandover(ageHours: number, isAcknowledged = false) {
  const createdAt = new Date(NOW.getTime() - ageHours * 3_600_000).toISOString();
  return { createdAt, isAcknowledged };
}

it('selects the latest handover at any age', () => {
  const handovers = [createHandover(60), createHandover(70)];

  expect(selectWaitingHandovers(handovers, NOW)).toEqual([handovers[0]]);
});

it('selects the others of the last 24 hours after the latest', () => {
  const handovers = [createHandover(1), createHandover(24), createHandover(25)];

  expect(selectWaitingHandovers(handovers, NOW)).toEqual(handovers.slice(0, 2));
});

it('selects a recent handover behind an acknowledged one', () => {
  const handovers = [createHandover(1, true), createHandover(8)];

  expect(selectWaitingHandovers(handovers, NOW)).toEqual([handovers[1]]);
});

it('does not go back through old handovers once the latest is acknowledged', () => {
  expect(selectWaitingHandovers([createHandover(1, true), createHandover(48)], NOW)).toEqual([]);
});

it('appends each older record once, newest first', () => {
  const [local, newer, older] = [31, 32, 33].map(days => ({
    ...createHandover(days * 24),
    id: `${days}`,
  }));

  expect(appendOlderRecords([local!], [older!, local!, newer!, older!])).toEqual([
    local,
    newer,
    older,
  ]);
});
