export interface ChartArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Maps a row of equally wide slots, and their values, to points in `area`. */
export interface ChartScale {
  area: ChartArea;
  slotWidth: number;
  /** Returns the centre of the slot. */
  getX: (index: number) => number;
  getY: (value: number) => number;
  /** Returns the nearest slot. */
  getIndex: (x: number) => number;
}

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Returns evenly spaced round numbers that enclose `values`, lowest first. */
export function createTicks(values: readonly number[]): number[] {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = lowest === highest ? Math.max(1, Math.abs(lowest) / 10) : 0;
  const minStep = (highest - lowest + 2 * padding) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor((lowest - padding) / step);
  const lastMultiple = Math.ceil((highest + padding) / step);
  return Array.from({ length: lastMultiple - firstMultiple + 1 }, (_, offset) =>
    Number(((firstMultiple + offset) * step).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}

export function createChartScale(
  area: ChartArea,
  slotCount: number,
  ticks: readonly number[],
): ChartScale {
  const lowest = Math.min(...ticks);
  const range = Math.max(...ticks) - lowest || 1;
  const slotWidth = area.width / slotCount;
  return {
    area,
    slotWidth,
    getX: index => area.left + (index + 0.5) * slotWidth,
    getY: value => area.top + area.height * (1 - (value - lowest) / range),
    getIndex: x => Math.min(slotCount - 1, Math.max(0, Math.floor((x - area.left) / slotWidth))),
  };
}
