import {
  createHandset,
  saveServerTask,
  signInPhone,
  startServer,
} from '../../../../dev/testing/syncedPhone';
import { SITE_ID } from '../../../../dev/testing/workspace';
import { capturePhoto } from '../../../services/media/capture';
import { loadMediaUri } from '../../../services/media/download';
import { attachMedia } from '../../../services/media/records';
import { files } from '../files';

let mockDocumentsPath: string;
let mockPaths: Set<string>;

jest.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return mockDocumentsPath;
  },
  exists: async path => mockPaths.has(path),
  mkdir: async () => {},
  moveFile: async (_sourceUri, path) => void mockPaths.add(path),
}));

/** An iOS update moves the app's container, and keeps only the documents directory's content. */
function moveContainer() {
  const keptPaths = [...mockPaths].filter(path => path.startsWith(mockDocumentsPath));
  mockDocumentsPath = '/new/Documents';
  mockPaths = new Set(keptPaths.map(path => path.replace('/old/', '/new/')));
}

async function queuePhoto() {
  mockDocumentsPath = '/old/Documents';
  mockPaths = new Set();
  const server = await startServer();
  const handset = createHandset();
  handset.adapters.files = files;
  const phone = await signInPhone(server, { handset });
  const photo = await capturePhoto(handset.adapters, phone.services.storageName);
  const parentId = saveServerTask(server);
  const parent = { siteId: SITE_ID, parentCollection: 'tasks', parentId, label: 'Photo' } as const;
  await phone.database.write(transaction => attachMedia(transaction, phone.context, photo, parent));
  return { phone, photo };
}

afterEach(() => jest.restoreAllMocks());

describe('a queued photo, after the documents path changes and the cache is emptied', () => {
  it('is displayed from the new path', async () => {
    const { phone, photo } = await queuePhoto();

    moveContainer();

    const uri = await loadMediaUri(files, phone.services, photo);
    expect(uri).toBe(`file:///new/Documents/data/${photo.localPath}`);
  });

  it('is uploaded from the new path', async () => {
    const { phone, photo } = await queuePhoto();
    const append = jest.spyOn(FormData.prototype, 'append');

    moveContainer();
    await phone.sync();

    const uri = `file:///new/Documents/data/${photo.localPath}`;
    expect(append).toHaveBeenCalledWith('file', expect.objectContaining({ uri }));
  });
});
