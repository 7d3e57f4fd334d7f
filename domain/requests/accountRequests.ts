import { z } from 'zod';
import { fieldNames, problems } from '../../locales/en/validation';
import { LIMITS } from '../limits';
import { ROLES } from '../vocabulary';
import { choiceField, emailField, flagField, idField, instantField, optionalText, requiredText } from './fields';

// Passwords are never trimmed.
const passwordField = (field: string): z.ZodString =>
  z
    .string(problems.required(field))
    .min(1, { error: problems.required(field), abort: true })
    .max(LIMITS.name, problems.tooLong(field, LIMITS.name));

const newPassword = passwordField(fieldNames.password).min(LIMITS.passwordMin, problems.tooShort(fieldNames.password, LIMITS.passwordMin));
const token = requiredText(fieldNames.token, 2_000);

export const signInRequest = z.object({ email: emailField, password: passwordField(fieldNames.password) });

/** Takes a reset link too, which needs no name. */
export const acceptInviteRequest = z.object({
  token,
  password: newPassword,
  name: requiredText(fieldNames.name).optional(),
  email: emailField.optional(),
});

export const inspectLinkRequest = z.object({ token });
export const linkDetailsSchema = z.object({
  purpose: z.enum(['invite', 'reset']),
  email: z.string().nullable(),
  businessName: z.string().nullable(),
});

export const refreshRequest = z.object({ refreshToken: token });
export const changePasswordRequest = z.object({ currentPassword: passwordField(fieldNames.currentPassword), password: newPassword });
export const profilePatch = z.object({
  name: requiredText(fieldNames.name).optional(),
  pushToken: optionalText(fieldNames.pushToken, 4_096),
});
export const inviteRequest = z.object({ id: idField(fieldNames.id), email: emailField, role: choiceField(fieldNames.role, ROLES) });

export const userPatch = z.object({
  name: requiredText(fieldNames.name).optional(),
  active: flagField(fieldNames.active).optional(),
  role: choiceField(fieldNames.role, ROLES).optional(),
  handoverTo: idField(fieldNames.assignee).optional(),
});

export const handoverRequest = z.object({ handoverTo: idField(fieldNames.assignee).optional() });

/** "Send to owner": typed work that the server refused, with the customer whom it is about. */
export const ownerNoteRequest = z.object({
  id: idField(fieldNames.id),
  text: requiredText(fieldNames.note, 500_000),
  phone: optionalText(fieldNames.phone, 60),
  customerId: idField(fieldNames.customer).nullish(),
  dueAt: instantField(fieldNames.dueAt).optional(),
});

export type SignInRequest = z.output<typeof signInRequest>;
export type AcceptInviteRequest = z.output<typeof acceptInviteRequest>;
export type LinkDetails = z.output<typeof linkDetailsSchema>;
export type ChangePasswordRequest = z.output<typeof changePasswordRequest>;
export type ProfilePatch = z.output<typeof profilePatch>;
export type InviteRequest = z.output<typeof inviteRequest>;
export type UserPatch = z.output<typeof userPatch>;
export type OwnerNoteRequest = z.output<typeof ownerNoteRequest>;
