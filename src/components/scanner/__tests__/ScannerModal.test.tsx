import { act, fireEvent, screen } from '@testing-library/react-native';
import type { DeviceChanges } from '../../../../dev/standIns/simulatedDevice';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import type { CodeScannerProps } from '../../../adapters/types';
import { ScannerModal } from '../ScannerModal';

async function renderScanner(deviceChanges: DeviceChanges = {}) {
  const onScan = jest.fn();
  const CodeScanner = jest.fn((_props: CodeScannerProps) => null);
  const { device } = await renderScreen(
    () => <ScannerModal visible onScan={onScan} onClose={jest.fn()} />,
    { device: deviceChanges, adapters: { CodeScanner } },
  );
  await screen.findByRole('button', { name: 'Close' });

  function getCameraProps() {
    return CodeScanner.mock.lastCall![0];
  }

  function reportFrames(...frames: string[][]) {
    for (const values of frames) {
      act(() => getCameraProps().onFrame(values.map(value => ({ value, format: 'qr' }))));
    }
  }
  return { onScan, device, getCameraProps, reportFrames };
}

it('ignores a misread frame', async () => {
  const { onScan, reportFrames } = await renderScanner();

  reportFrames(['FE-1Z'], ['FE-12'], ['FE-12'], ['FE-12']);

  expect(onScan.mock.calls[0]).toEqual([{ value: 'FE-12', format: 'qr' }]);
});

it('gives one answer for many agreeing frames', async () => {
  const { onScan, reportFrames } = await renderScanner();

  reportFrames(...Array(6).fill(['FE-12']));

  expect(onScan).toHaveBeenCalledTimes(1);
});

it('takes neither of two codes that are in view together', async () => {
  const { onScan, reportFrames } = await renderScanner();

  reportFrames(['A', 'B'], ['A', 'B'], ['A', 'B']);

  expect(onScan).not.toHaveBeenCalled();
});

it('switches the torch on', async () => {
  const { getCameraProps } = await renderScanner();

  await pressButton('Turn torch on');

  expect(getCameraProps().isTorchOn).toBe(true);
});

it.each(['blocked', 'unanswered'] as const)('offers Settings when access is %s', async camera => {
  const { device } = await renderScanner({ permissions: { camera } });

  await pressButton('Open settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

it('takes a typed code when access is blocked', async () => {
  const { onScan } = await renderScanner({ permissions: { camera: 'blocked' } });

  fireEvent.changeText(await screen.findByLabelText('Code'), ' FE-12 ');
  await pressButton('Save code');

  expect(onScan).toHaveBeenCalledWith({ value: 'FE-12', format: 'manual' });
});

it('refuses an empty typed code', async () => {
  await renderScanner();
  await pressButton('Type the code');

  await pressButton('Save code');

  expect(await screen.findByText('Type the code first')).toBeOnTheScreen();
});
