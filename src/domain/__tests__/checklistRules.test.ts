import { createItem } from '../../../dev/testing/templates';
import barcodeCases from '../../../test-vectors/barcode.json';
import derivedIdCases from '../../../test-vectors/derivedIds.json';
import gradingCases from '../../../test-vectors/grading.json';
import runResultCases from '../../../test-vectors/runResults.json';
import { matchesExpectedCode } from '../barcode';
import { gradeAnswer } from '../grading';
import { deriveId } from '../ids';
import { calculateScore, listCompletionProblems, planCorrectiveTasks } from '../runResults';

it.each(barcodeCases)('compares codes: $name', ({ scan, expectedCode, matches }) => {
  expect(matchesExpectedCode(scan, expectedCode)).toBe(matches);
});

it.each(gradingCases)('grades an answer: $name', ({ item, answer, result }) => {
  expect(gradeAnswer(createItem(item), answer)).toBe(result);
});

it.each(derivedIdCases)('derives an id: $name', ({ parts, id }) => {
  expect(deriveId(...parts)).toBe(id);
});

describe.each(runResultCases)('$name', testCase => {
  const items = testCase.items.map(fields => createItem(fields));
  const answers = testCase.answers.map(answer => ({ ...answer, item: items[answer.itemIndex] }));

  it('calculates the score', () => {
    expect(calculateScore(answers).percent).toBe(testCase.percent);
  });

  it('lists completion problems', () => {
    const problems = listCompletionProblems(items, answers);

    expect(problems.map(problem => problem.kind)).toEqual(testCase.problems);
  });

  it('plans corrective tasks', () => {
    const plans = planCorrectiveTasks('run-id', answers, new Date());

    expect(plans.map(plan => plan.priority)).toEqual(testCase.taskPriorities);
  });
});

it('does not round one failure among 300 items up to 100%', () => {
  const results = ['fail', ...Array(299).fill('pass')];
  const answers = results.map(result => ({ item: createItem(), result, note: null }));

  expect(calculateScore(answers).percent).toBe(99);
});
