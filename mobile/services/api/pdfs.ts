import { LIMITS, type StoredImage, type StoredPdf } from '@repair-record/core';
import { ApiError } from './ApiError';
import { api } from './client';
import { TRANSFER_TIMEOUT_MS, uploadFile, type PickedFile } from './files';

// A page can wait its turn behind other members' pages.
const PATIENT = { timeout: TRANSFER_TIMEOUT_MS };

export async function uploadPdf(file: PickedFile): Promise<StoredPdf> {
  if (file.size > LIMITS.pdfBytes) throw new ApiError('pdf-too-large');
  return uploadFile('/pdfs', file);
}

export const renderPdfPage = async (pdfRef: string, page: number): Promise<StoredImage> =>
  (await api.post<StoredImage>(`/pdfs/${pdfRef}/pages/${page}`, {}, PATIENT)).data;

/** As a data URI, since an image's own request would not carry the token. */
export async function fetchThumbnail(pdfRef: string, page: number): Promise<string> {
  const path = `/pdfs/${pdfRef}/pages/${page}/thumbnail`;
  const { data } = await api.get<Blob>(path, { ...PATIENT, responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
