import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildPhoto, buildUser } from '../../../dev/testing/fixtures';
import { startStore } from '../../../dev/testing/startStore';
import { enqueueWrite } from '../../store/queue/queueThunks';
import { createPhotoService } from './photos';

/** File contents by absolute path. */
const mockFiles = new Map();
const mockGetPath = uri => uri.replace('file://', '');

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: async () => undefined,
  moveFile: async (source, destination) => {
    mockFiles.set(mockGetPath(destination), mockFiles.get(source));
    mockFiles.delete(source);
  },
  unlink: async uri => mockFiles.delete(mockGetPath(uri)) || Promise.reject(new Error('ENOENT')),
}));

const photos = createPhotoService('android');
const readFile = uri => mockFiles.get(mockGetPath(uri));
const buildPickerResponse = names => ({
  assets: names.map(name => ({ uri: `file:///cache/${name}` })),
});

function selectFromLibrary(names, maxCount = 5) {
  launchImageLibrary.mockResolvedValue(buildPickerResponse(names));
  return photos.selectPhotos('library', maxCount);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  ImageResizer.createResizedImage.mockImplementation(async uri => {
    const name = uri.split('/').pop();
    if (name === 'corrupt.jpg') {
      throw new Error('Error getting resized image path');
    }
    const path = `/cache/resized-${name}`;
    mockFiles.set(path, `encoded ${name}`);
    return { path };
  });
});

it('stores encoded photos in the order of selection', async () => {
  const { fileNames } = await selectFromLibrary(['a.heic', 'b.png']);

  expect(fileNames.map(photos.getUri).map(readFile)).toEqual(['encoded a.heic', 'encoded b.png']);
});

it('identifies a photo by a relative name', async () => {
  const { fileNames } = await selectFromLibrary(['a.heic']);

  expect(fileNames).toEqual([expect.stringMatching(/^[\da-f-]+\.jpg$/)]);
});

it('encodes a JPEG without metadata and only scales down', async () => {
  await selectFromLibrary(['a.heic']);

  const [, width, height, format, , , , keepMeta, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect({ width, height, format, keepMeta, ...options }).toEqual({
    width: 1600,
    height: 1600,
    format: 'JPEG',
    keepMeta: false,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

it('keeps maxCount photos when the picker returns more', async () => {
  const { fileNames } = await selectFromLibrary(['a.jpg', 'b.jpg', 'c.jpg'], 2);

  expect(fileNames).toHaveLength(2);
});

it('fails and leaves no file when one photo cannot be decoded', async () => {
  const selection = await selectFromLibrary(['a.jpg', 'corrupt.jpg']);

  expect(selection).toEqual({ status: 'failed' });
  expect(mockFiles.size).toBe(0);
});

it.each([
  [{ didCancel: true }, { status: 'selected', fileNames: [] }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'failed' }],
  [{ errorCode: 'others' }, { status: 'failed' }],
])('converts the picker response %j to %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await photos.selectPhotos('camera', 1)).toEqual(expected);
});

it.each([
  ['ios', 'granted', 'selected'],
  ['ios', 'blocked', 'denied'],
  ['android', 'unavailable', 'selected'],
])('on %s with the camera permission %s, returns %s', async (platform, permission, status) => {
  request.mockResolvedValue(permission);
  launchCamera.mockResolvedValue(buildPickerResponse(['a.jpg']));

  expect(await createPhotoService(platform).selectPhotos('camera', 1)).toMatchObject({ status });
});

it('ignores the deletion of a missing file', async () => {
  await expect(photos.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

describe('queued photos', () => {
  const user = buildUser();

  beforeAll(() => {
    // axios captured Node's FormData when it loaded, and recognizes any other by this tag.
    NativeFormData.prototype[Symbol.toStringTag] = 'FormData';
    globalThis.FormData = NativeFormData;
  });

  async function launchApp(options) {
    const environment = createTestEnvironment({ user, ...options });
    environment.services.photos = createPhotoService('android');
    const uploads = [];
    environment.api.respond('post', '/photos', ({ body }) => {
      const content = readFile(body.getAll('file')[0].uri);
      uploads.push(content);
      return content ? buildPhoto() : new FakeFailure(0);
    });
    return { ...environment, ...(await startStore(environment)), uploads };
  }

  function clearCacheDirectory() {
    [...mockFiles.keys()]
      .filter(path => path.startsWith('/cache/'))
      .forEach(path => mockFiles.delete(path));
  }

  it('both upload after the cache directory is cleared and the app restarts', async () => {
    const firstLaunch = await launchApp({ device: { isOnline: false } });
    const { fileNames } = await selectFromLibrary(['a.jpg', 'b.jpg']);
    for (const fileName of fileNames) {
      firstLaunch.store.dispatch(enqueueWrite({ kind: 'photo', placeId: 'place', fileName }));
    }
    await jest.advanceTimersByTimeAsync(60_000);
    firstLaunch.stop();

    clearCacheDirectory();
    const secondLaunch = await launchApp({ storage: firstLaunch.storage });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(secondLaunch.uploads).toEqual(['encoded a.jpg', 'encoded b.jpg']);
    expect(mockFiles.size).toBe(0);
  });
});
