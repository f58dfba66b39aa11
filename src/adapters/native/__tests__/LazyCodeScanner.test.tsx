import '../LazyCodeScanner';

let mockIsLibraryLoaded = false;
jest.mock('react-native-vision-camera', () => {
  mockIsLibraryLoaded = true;
  return {};
});

it('does not load the camera library at launch', () => {
  expect(mockIsLibraryLoaded).toBe(false);
});
