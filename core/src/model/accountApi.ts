import * as v from 'valibot';
import { emailField, newPasswordField } from './fields';
import type { Language } from './language';

export const ROLES = ['member', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  companyId: string;
  companyName: string;
  companyLanguage: Language;
  email: string;
  role: Role;
  status: 'invited' | 'active' | 'disabled';
  emailVerified: boolean;
}

export const signInSchema = v.object({
  email: emailField,
  password: v.pipe(v.string(), v.nonEmpty('password-required')),
});

export const passwordChangeSchema = v.object({
  currentPassword: signInSchema.entries.password,
  newPassword: newPasswordField,
});

export const invitationSchema = v.object({ email: emailField, role: v.picklist(ROLES) });

export const memberUpdateSchema = v.object({
  role: v.optional(v.picklist(ROLES)),
  disabled: v.optional(v.boolean()),
});

export interface Session {
  token: string;
  member: Member;
}

export interface MemberList {
  members: Member[];
  mailDelivery: 'smtp' | 'folder';
}

/** Ends the web address that an opened verification link leads to. */
export const VERIFIED_QUERY = '?verified';

export interface MailOutcome {
  mailSent: boolean;
}

export interface Invitation extends MailOutcome {
  member: Member;
  /** Shown to the administrator once, and never stored. */
  password: string;
}
