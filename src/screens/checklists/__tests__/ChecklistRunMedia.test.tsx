import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderRunScreen, typeAndBlur } from '../../../../dev/testing/runForm';
import { readRunTables } from '../../../../dev/testing/runs';
import { createItem } from '../../../../dev/testing/templates';
import { COLLEAGUE_ID } from '../../../../dev/testing/workspace';
import { media } from '../../../database/schema/media';
import { addAnswerMedia } from '../../../services/responses';

function createScanItem(expectedCode: string) {
  return createItem({ label: 'Extinguisher tag', kind: 'scan', expectedCode });
}

describe('a scan item', () => {
  it.each([
    ['050000463916', '0050000463916', 'ean-13', 'pass'],
    ['123', '0123', 'qr', 'fail'],
  ])('expecting %s grades %s in %s as %s', async (expectedCode, value, format, result) => {
    const { context } = await renderRunScreen([createScanItem(expectedCode)], {
      device: { nextScan: { value, format } },
    });

    await pressButton('Scan code');

    await screen.findByRole('button', { name: 'Rescan' });
    expect((await readRunTables(context)).responses).toMatchObject([{ value, result }]);
  });

  it('records a code as typed by hand after a camera error', async () => {
    await renderRunScreen([createScanItem('FE-12')], { device: { camera: 'broken' } });
    await pressButton('Scan code');

    fireEvent.changeText(await screen.findByLabelText('Code'), 'FE-12');
    await pressButton('Save code');

    expect(await screen.findByText('Typed by hand · matches')).toBeOnTheScreen();
  });
});

describe('a photo item', () => {
  const item = createItem({ label: 'Shop front', kind: 'photo' });

  it('queues its response before its photo', async () => {
    const { context } = await renderRunScreen([item], { device: { position: null } });

    await pressButton('Add photo');

    await screen.findByText('1 of 1 answered');
    const { outbox } = await readRunTables(context);
    expect(outbox.map(entry => entry.collection)).toEqual(['runs', 'responses', 'media']);
  });

  it("counts a colleague's photos towards the limit", async () => {
    const photo = { kind: 'photo', width: 8, height: 6, localPath: '', capturedAt: '' } as const;
    await renderRunScreen([item], {
      seed: async (context, { target }) => {
        for (const id of ['a', 'b', 'c', 'd']) {
          await addAnswerMedia({ ...context, userId: COLLEAGUE_ID }, target, { ...photo, id });
        }
      },
    });

    await pressButton('Add photo');

    expect(await screen.findByText(/The limit is 5 photos/)).toBeOnTheScreen();
  });

  it('is unanswered once its last photo is removed', async () => {
    await renderRunScreen([item]);
    await pressButton('Add photo');
    await pressButton('View photo 1, not uploaded yet');

    await pressButton('Remove photo');
    await screen.findByText('Remove this photo?');
    await pressButton('Remove photo');

    expect(await screen.findByText('0 of 1 answered')).toBeOnTheScreen();
  });

  it('is not answered by a note alone', async () => {
    const { context } = await renderRunScreen([item]);

    await pressButton('Add note');
    await typeAndBlur('Note', 'Too dark');

    const { responses } = await readRunTables(context);
    expect(responses).toMatchObject([{ note: 'Too dark', result: null }]);
  });
});

describe('a signature item', () => {
  const item = createItem({ label: 'Manager sign-off', kind: 'signature' });

  async function drawStroke() {
    const canvas = await screen.findByLabelText('Signature area');
    // Encoding the PNG is native code.
    const svg: Svg = within(canvas).UNSAFE_getByType(Svg).instance;
    jest.spyOn(svg, 'toDataURL').mockImplementation(callback => callback('iVBORw0KGgo='));
    const start = { pageX: 20, pageY: 20, locationX: 20, locationY: 20 };
    fireEvent(canvas, 'responderGrant', { nativeEvent: start });
    fireEvent(canvas, 'responderMove', { nativeEvent: { ...start, pageX: 90 } });
  }

  async function drawSignature(buttonName: string) {
    await pressButton(buttonName);
    await drawStroke();
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByLabelText('Signature area')).toBeNull());
  }

  it('refuses Save with no stroke', async () => {
    await renderRunScreen([item]);
    await pressButton('Sign');

    await pressButton('Save');

    expect(await screen.findByText('Sign in the box before saving')).toBeOnTheScreen();
  });

  it('refuses Save after Clear', async () => {
    await renderRunScreen([item]);
    await pressButton('Sign');
    await drawStroke();

    await pressButton('Clear');
    await pressButton('Save');

    expect(await screen.findByText('Sign in the box before saving')).toBeOnTheScreen();
  });

  it('asks before closing with strokes', async () => {
    await renderRunScreen([item]);
    await pressButton('Sign');
    await drawStroke();

    await pressButton('Close');

    expect(screen.getByText('Discard this signature?')).toBeOnTheScreen();
  });

  it('is answered by a saved signature', async () => {
    await renderRunScreen([item]);

    await drawSignature('Sign');

    expect(await screen.findByText('1 of 1 answered')).toBeOnTheScreen();
  });

  it('keeps one signature after signing again', async () => {
    const { database } = await renderRunScreen([item]);
    await drawSignature('Sign');

    await drawSignature('Sign again');

    expect(await database.read(connection => connection.select().from(media))).toHaveLength(1);
  });
});
