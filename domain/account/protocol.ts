import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { PERMISSIONS } from '@/domain/permissions';
import { storeSetupSchema } from '@/domain/records/store';
import { idSchema, nameSchema, noteSchema } from '@/domain/schemas';

export const CODE_DIGIT_COUNT = 6;

export const CODE_LIFETIME_MINUTES = 10;

export const contactSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.passwordLength);

const tokenSchema = z.string().min(1).max(200);

const languageSchema = z.enum(LANGUAGES).default('fr');

export const signUpRequestSchema = z.object({
  displayName: nameSchema,
  contact: contactSchema,
  password: newPasswordSchema,
  language: languageSchema,
});

export const loginRequestSchema = z.object({
  contact: contactSchema,
  password: z.string().min(1).max(LIMITS.passwordLength),
  language: languageSchema,
});

export const challengeSchema = z.object({ challenge: tokenSchema });

export const verifyRequestSchema = challengeSchema.extend({
  code: z.string().regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`)),
});

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const tokenPairSchema = z.object({ sessionToken: tokenSchema, refreshToken: tokenSchema });

const userSchema = z.object({ id: idSchema, displayName: z.string(), contact: z.string() });

export const membershipSchema = z.object({
  storeId: idSchema,
  storeName: z.string(),
  userId: idSchema,
  displayName: z.string(),
  roleId: idSchema,
  permissions: z.array(z.enum(PERMISSIONS)),
});

export const sessionResponseSchema = tokenPairSchema.extend({
  user: userSchema,
  /** The first of `memberships`, or null for an account without a store. */
  member: membershipSchema.nullable(),
  permissions: z.array(z.enum(PERMISSIONS)),
  memberships: z.array(membershipSchema),
});

/** The client generates `id`, which makes a retry idempotent. */
export const createStoreRequestSchema = storeSetupSchema.extend({ id: idSchema });

export const registerDeviceRequestSchema = z.object({
  storeId: idSchema,
  /** A random secret kept in the installation's database. The device id is derived from it. */
  installationKey: z.string().regex(/^[0-9a-f]{64}$/),
  name: nameSchema,
  /** From the `PushGateway`. Null removes the token, and leaving it out keeps it. */
  pushToken: noteSchema.nullable().optional(),
  /** Sent only while the device has nothing to push. `retired` means that it is signing out. */
  state: z.enum(['synced', 'retired']).optional(),
});

export const deviceRegistrationSchema = z.object({ deviceId: idSchema, receiptPrefix: z.string() });

export const successSchema = z.object({ ok: z.literal(true) });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type User = z.infer<typeof userSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type CreateStoreRequest = z.infer<typeof createStoreRequestSchema>;
export type RegisterDeviceRequest = z.infer<typeof registerDeviceRequestSchema>;
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
