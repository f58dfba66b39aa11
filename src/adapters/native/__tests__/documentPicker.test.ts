import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

it('describes the picked file as a form part', async () => {
  const asset = { name: 'Opening.csv', size: 120, uri: 'file:///cache/1.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickFile()).toMatchObject({
    name: 'Opening.csv',
    sizeBytes: 120,
    content: { uri: 'file:///cache/1.csv' },
  });
});
