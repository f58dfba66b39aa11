import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { Screen } from '../../ui/Screen';
import { PhotoStrip } from '../PhotoStrip';

function PhotoForm({ route }) {
  const [photos, setPhotos] = useState(route.params?.photos ?? []);
  return (
    <Screen>
      <PhotoStrip
        photos={photos}
        onAdd={photo => setPhotos([...photos, photo])}
        onRemove={photo => setPhotos(photos.filter(other => other !== photo))}
      />
    </Screen>
  );
}

function createPhotos(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: `photo-${index}`,
    kind: 'photo',
    capturedAt: '2027-01-04T06:00:00.000Z',
  }));
}

it('shows a photo that was taken', async () => {
  await renderScreen(PhotoForm);

  await pressButton('Add photo');

  expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

it('states the limit instead of offering a sixth photo', async () => {
  await renderScreen(PhotoForm, { params: { photos: createPhotos(5) } });

  expect(await screen.findByText(/The limit is 5 photos/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

it('offers Open settings when the camera permission is blocked', async () => {
  await renderScreen(PhotoForm, { device: { permissions: { camera: 'blocked' } } });

  await pressButton('Add photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('reports a camera failure', async () => {
  await renderScreen(PhotoForm, { device: { camera: 'broken' } });

  await pressButton('Add photo');

  expect(await screen.findByText(/camera could not be opened/)).toBeOnTheScreen();
});

it('moves to the next photo in the viewer', async () => {
  await renderScreen(PhotoForm, { params: { photos: createPhotos(2) } });

  await pressButton('View photo 1');
  await pressButton('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
