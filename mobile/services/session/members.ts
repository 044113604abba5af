import type { Invitation, MailOutcome, MemberList, Role } from '@repair-record/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { queryClient } from './queries';

const MEMBERS = { queryKey: ['members'] };

export const useMembers = () =>
  useQuery({
    ...MEMBERS,
    queryFn: async () => (await api.get<MemberList>('/members')).data,
    meta: { persist: true },
  });

// A lost reply may hide a change that was made, so the list is read again either way.
const thenRefresh = <Reply>(request: Promise<{ data: Reply }>): Promise<Reply> =>
  request.then(({ data }) => data).finally(() => void queryClient.invalidateQueries(MEMBERS));

export const inviteMember = (invitation: { email: string; role: Role }) =>
  thenRefresh(api.post<Invitation>('/members', invitation));

export const updateMember = (id: string, change: { role?: Role; disabled?: boolean }) =>
  thenRefresh(api.patch(`/members/${id}`, change));

export const resetPassword = async (id: string) =>
  (await api.post<{ password: string }>(`/members/${id}/password`, {})).data.password;

export const resendInvitation = (id: string) =>
  thenRefresh(api.post<MailOutcome>(`/members/${id}/verification`, {}));

export const removeInvitation = (id: string) => thenRefresh(api.delete(`/members/${id}`));
