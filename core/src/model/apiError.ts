export type ApiErrorCode =
  | 'bad-request'
  | 'not-found'
  | 'too-large'
  | 'server-error'
  | 'storage-full'
  | 'busy'
  | 'new-epoch'
  | 'app-too-old'
  | 'signed-out'
  | 'wrong-password'
  | 'too-many-attempts'
  | 'account-disabled'
  | 'email-unverified'
  | 'admin-only'
  | 'email-taken'
  | 'already-verified'
  | 'last-admin'
  | 'mail-failed'
  | 'not-an-image'
  | 'image-damaged'
  | 'image-too-large'
  | 'image-too-many-pixels'
  | 'image-progressive-too-large'
  | 'not-a-pdf'
  | 'pdf-protected'
  | 'pdf-damaged'
  | 'pdf-too-large'
  | 'pdf-too-complex';

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
}
