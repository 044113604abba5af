import { api } from '../api/client';

export const resendVerification = () => api.post('/account/verification', {});

export const changePassword = (change: { currentPassword: string; newPassword: string }) =>
  api.post('/account/password', change);
