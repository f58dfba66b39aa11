import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { CodeScanner } from '../CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

function renderScanner(device = { hasTorch: true }) {
  useCameraDevice.mockReturnValue(device);
  const onFrame = jest.fn();
  const onError = jest.fn();
  render(<CodeScanner isActive isTorchOn onFrame={onFrame} onError={onError} />);
  return { onFrame, onError, cameraProps: Camera.mock.lastCall?.[0] };
}

function changeAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.lastCall[1](state));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('stops the camera while the app is in the background', () => {
  renderScanner();

  changeAppState('background');

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});

it('starts the camera again when the app resumes', () => {
  renderScanner();
  changeAppState('background');

  changeAppState('active');

  expect(Camera.mock.lastCall[0].isActive).toBe(true);
});

it("normalises iOS's name for UPC-E", () => {
  const { cameraProps, onFrame } = renderScanner();

  cameraProps.codeScanner.onCodeScanned([{ type: 'upce', value: '01234558' }]);

  expect(onFrame).toHaveBeenCalledWith([{ format: 'upc-e', value: '01234558' }]);
});

it('skips a frame whose codes have no value', () => {
  const { cameraProps, onFrame } = renderScanner();

  cameraProps.codeScanner.onCodeScanned([{ type: 'qr' }]);

  expect(onFrame).not.toHaveBeenCalled();
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch %s sets the torch %s', (hasTorch, expectedTorch) => {
  expect(renderScanner({ hasTorch }).cameraProps.torch).toBe(expectedTorch);
});

it('reports a camera error as camera_unavailable', () => {
  const { cameraProps, onError } = renderScanner();

  cameraProps.onError({ code: 'device/camera-already-in-use', message: 'In use' });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'camera_unavailable' }));
});

it('reports a missing back camera as camera_unavailable', () => {
  const { onError } = renderScanner(null);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'camera_unavailable' }));
});
