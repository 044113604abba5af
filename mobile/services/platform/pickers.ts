import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { ApiError } from '../api/ApiError';
import type { PickedFile } from '../api/files';

export const PDF = 'application/pdf';

/** Undefined if the member cancels. The system asks for access only now, if at all. */
export async function pickDocument(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({
    type: ['image/jpeg', 'image/png', PDF],
    base64: false,
  });
  if (!assets) return undefined;
  const [{ uri, name, mimeType = 'application/octet-stream', size = 0 }] = assets;
  return { uri, name, mimeType: /\.pdf$/i.test(name) ? PDF : mimeType, size };
}

/** Android's photo picker hands over the bytes as they are stored, which may be HEIC or WebP. */
async function asJpegOrPng(photo: PickedFile): Promise<PickedFile> {
  if (Platform.OS === 'web' || /^image\/(jpeg|png)$/.test(photo.mimeType)) return photo;
  // HEIC comes from a camera. The others can be transparent, which a JPEG would turn black.
  const format = /hei[cf]/.test(photo.mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    const image = await context.renderAsync().catch(() => {
      throw new ApiError('not-an-image');
    });
    const { uri } = await image
      .saveAsync({ format, compress: 0.92 })
      .finally(() => image.release());
    return { ...photo, uri, mimeType: `image/${format}`, size: new File(uri).size };
  } finally {
    context.release();
  }
}

export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPad converts HEIC itself when asked. Android ignores this.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return undefined;
  const [{ uri, fileName, mimeType = 'image/jpeg', fileSize = 0 }] = assets;
  return asJpegOrPng({ uri, name: fileName ?? '', mimeType, size: fileSize });
}

export const isAccessDenied = (error: unknown): boolean =>
  error instanceof Error &&
  /permission|denied/i.test(`${'code' in error ? error.code : ''} ${error.message}`);
