import { createChartScale, createTicks } from '../chartScale';

const scale = createChartScale({ left: 40, top: 10, width: 100, height: 200 }, 4, [0, 50, 100]);

it.each([
  [
    [0, 7.2],
    [0, 2, 4, 6, 8],
  ],
  [
    [-21, -18],
    [-21, -20, -19, -18],
  ],
  [
    [0.1, 0.4],
    [0.1, 0.2, 0.3, 0.4],
  ],
  [
    [5, 5],
    [4, 4.5, 5, 5.5, 6],
  ],
])('encloses %j in round ticks', (values, expected) => {
  expect(createTicks(values)).toEqual(expected);
});

it('places the highest tick at the top of the area', () => {
  expect([scale.getY(100), scale.getY(0)]).toEqual([10, 210]);
});

it('maps a touch outside the area to the nearest slot', () => {
  expect([scale.getIndex(0), scale.getIndex(70), scale.getIndex(500)]).toEqual([0, 1, 3]);
});
