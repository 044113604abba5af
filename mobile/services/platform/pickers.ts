import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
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

export async function pickPhoto(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPad would otherwise hand over HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return undefined;
  const [{ uri, fileName, mimeType = 'image/jpeg', fileSize = 0 }] = assets;
  return { uri, name: fileName ?? '', mimeType, size: fileSize };
}

export const isAccessDenied = (error: unknown): boolean =>
  error instanceof Error &&
  /permission|denied/i.test(`${'code' in error ? error.code : ''} ${error.message}`);
