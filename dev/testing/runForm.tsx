import { act, fireEvent, screen } from '@testing-library/react-native';
import { ChecklistRunScreen } from '../../src/screens/checklists/ChecklistRunScreen';
import type { WriteContext } from '../../src/services/writeContext';
import type { TemplateItem } from '../../src/types/api';
import type { DeviceChanges } from '../standIns/simulatedDevice';
import { pressButton } from './formActions';
import { renderScreen } from './renderScreen';
import { readRunTables, RUN_ID, startTestRun, type TestRun } from './runs';

interface RunScreenOptions {
  device?: DeviceChanges;
  /** Stores what happened in the run before the screen opened. */
  seed?: (context: WriteContext, run: TestRun) => Promise<unknown>;
}

export async function renderRunScreen(items: TemplateItem[], options: RunScreenOptions = {}) {
  const rendered = await renderScreen(ChecklistRunScreen, {
    params: { runId: RUN_ID },
    routes: ['RunSummary'],
    device: options.device,
    seed: async context => {
      const run = await startTestRun(context, items);
      await options.seed?.(context, run);
    },
  });
  await screen.findByLabelText(`More for ${items[0]!.label}`);
  return rendered;
}

/** An item's card has the same name as its input. */
export function getInput(label: string) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export async function typeAndBlur(label: string, text: string) {
  fireEvent.changeText(getInput(label), text);
  await act(async () => fireEvent(getInput(label), 'blur'));
}

export async function completeAndReadTables(context: WriteContext) {
  await pressButton('Complete');
  await screen.findByText('Route: RunSummary');
  return readRunTables(context);
}
