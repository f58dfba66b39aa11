import { fireEvent, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ReadingsChart } from '../ReadingsChart';
import { CompletionChart } from '../TrendCharts';

function createFigures(doneCount: number, missedCount: number, completionPercent: number) {
  const score = { passCount: 0, failCount: 0, scorePercent: null };
  return { doneCount, missedCount, overdueCount: 0, completionPercent, ...score };
}

const trends = {
  total: createFigures(3, 1, 75),
  days: [
    { date: '2026-06-14', ...createFigures(1, 1, 50) },
    { date: '2026-06-15', ...createFigures(2, 0, 100) },
  ],
};

async function renderChart() {
  await renderScreen(() => <CompletionChart trends={trends} />, { role: 'supervisor' });
  const chart = await screen.findByRole('slider', { name: 'Completion chart' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return chart;
}

function touchChart(locationX: number) {
  fireEvent(screen.getByRole('slider'), 'responderGrant', { nativeEvent: { locationX } });
}

it('shows the value of the touched day', async () => {
  await renderChart();

  touchChart(300);

  expect(screen.getByText('2 done')).toBeOnTheScreen();
});

it('returns to the whole period when the same day is touched again', async () => {
  await renderChart();
  touchChart(300);

  touchChart(300);

  expect(screen.getByText('3 done · 1 missed')).toBeOnTheScreen();
});

it('lets a screen reader step to the first day', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /Sun 14 Jun.*: 50%, 1 done · 1 missed/ });
});

it('lists the values as text', async () => {
  await renderChart();

  fireEvent.press(screen.getByRole('button', { name: 'Show Completion as a list' }));

  expect(screen.getByText('1 done · 1 missed')).toBeOnTheScreen();
});

it('draws the limits of the readings chart across dates without readings', async () => {
  const reading = { readingCount: 1, failCount: 0, lowest: 3, mean: 3, highest: 3 };
  const days = [{ date: '2026-06-14', ...reading, limits: { min: 0, max: 5, unit: null } }];
  const dates = ['2026-06-13', '2026-06-14', '2026-06-15'];
  await renderScreen(() => <ReadingsChart dates={dates} days={days} />, { role: 'supervisor' });

  fireEvent(await screen.findByRole('slider'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(dates.length);
});
