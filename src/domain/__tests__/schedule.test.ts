import vectors from '../../../test-vectors/schedule.json';
import { findOccurrence, type ScheduledTemplate } from '../schedule';

describe('a daily checklist', () => {
  it.each(vectors)('$name', ({ template, site, date, isCompleted, now, expected }) => {
    const occurrence = findOccurrence(
      template as ScheduledTemplate,
      { archived: false, clockHistory: [], ...site },
      date,
      isCompleted,
      new Date(now),
    );

    const actual = occurrence && { state: occurrence.state, dueAt: occurrence.dueAt.toISOString() };
    expect(actual).toEqual(expected);
  });
});
