import {
  framingQuery,
  LIMITS,
  type Framing,
  type StoredPage,
  type StoredPdf,
} from '@repair-record/core';
import { ApiError } from './ApiError';
import { api } from './client';
import { sendFile, TRANSFER_TIMEOUT_MS, type PickedFile, type Transfer } from './files';

// A page can wait its turn behind other members' pages.
const PATIENT = { timeout: TRANSFER_TIMEOUT_MS };

export async function uploadPdf(file: PickedFile, transfer: Transfer): Promise<StoredPdf> {
  if (file.size > LIMITS.pdfBytes) throw new ApiError('pdf-too-large');
  return sendFile(api, { method: 'POST', url: '/pdfs', ...transfer }, file);
}

export async function renderPdfPage(
  pdfRef: string,
  page: number,
  framing: Framing,
  signal: AbortSignal,
): Promise<StoredPage> {
  const options = { ...PATIENT, params: framingQuery(framing), signal };
  return (await api.post<StoredPage>(`/pdfs/${pdfRef}/pages/${page}`, {}, options)).data;
}

/** As a data URI, since an image's own request would not carry the token. */
export async function fetchPreview(
  pdfRef: string,
  page: number,
  size: 'small' | 'large',
  signal: AbortSignal,
): Promise<string> {
  const { data } = await api.get<Blob>(`/pdfs/${pdfRef}/pages/${page}/thumbnail`, {
    ...PATIENT,
    params: size === 'small' ? undefined : { size },
    responseType: 'blob',
    signal,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
