import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto } from '@/services/platform/pickers';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 900 })) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const image = {
  saveAsync: async ({ format }) => ({ uri: `file:///cache/copy.${format}` }),
  release: jest.fn(),
};

/** Android's picker names a HEIC file .jpeg, and tells the truth only in `mimeType`. */
function pick(mimeType, renderAsync = async () => image) {
  const asset = { uri: 'file:///cache/picked.jpeg', fileName: 'Wall', fileSize: 5, mimeType };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  return pickPhoto();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['image/heic', 'jpeg'],
  ['image/heif', 'jpeg'],
  ['image/webp', 'png'],
])('%s becomes %s on the tablet', async (mimeType, format) => {
  expect(await pick(mimeType)).toEqual({
    uri: `file:///cache/copy.${format}`,
    name: 'Wall',
    mimeType: `image/${format}`,
    size: 900,
  });
  expect(image.release).toHaveBeenCalled();
});

test.each(['image/jpeg', 'image/png'])('%s is not encoded again', async (mimeType) => {
  expect(await pick(mimeType)).toMatchObject({ uri: 'file:///cache/picked.jpeg', size: 5 });
});

test('a picture that the tablet cannot decode is refused at once', async () => {
  const failing = () => Promise.reject(new Error('Could not load the image'));
  await expect(pick('image/x-adobe-dng', failing)).rejects.toMatchObject({ code: 'not-an-image' });
});
