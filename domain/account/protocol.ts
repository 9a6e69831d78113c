import { z } from 'zod';

import { contactSchema, typedCodeSchema } from '@/domain/account/contact';
import { LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { PERMISSIONS } from '@/domain/permissions';
import { storeSetupSchema } from '@/domain/records/store';
import { idSchema, nameSchema, noteSchema, timestampSchema } from '@/domain/schemas';

export const CODE_DIGIT_COUNT = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const INVITATION_LIFETIME_DAYS = 7;

const MAX_STORE_COUNT_ON_DEVICE = 200;

export const passwordSchema = z.string().min(1).max(LIMITS.passwordLength);
export const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength);

const tokenSchema = z.string().min(1).max(200);
const keySchema = z.string().regex(/^[0-9a-f]{64}$/);
const languageSchema = z.enum(LANGUAGES).default('fr');
const emptySchema = z.object({});

const clientSchema = z.object({
  language: languageSchema,
  deviceName: nameSchema.default('API'),
  /** A random secret of the device. Once it has signed in, strangers' failed attempts no longer count against it. */
  deviceKey: keySchema.optional(),
});

const challengeSchema = z.object({ challenge: tokenSchema });
export const tokenPairSchema = z.object({ sessionToken: tokenSchema, refreshToken: tokenSchema });
const userSchema = z.object({ id: idSchema, displayName: z.string(), contact: z.string() });
const recoveryCodeSchema = z.object({ recoveryCode: z.string() });
const storeKeySchema = z.object({ storeId: idSchema });

const membershipSchema = storeKeySchema.extend({
  storeName: z.string(),
  userId: idSchema,
  displayName: z.string(),
  roleId: idSchema,
  permissions: z.array(z.enum(PERMISSIONS)),
  isOwner: z.boolean(),
});

const sessionResponseSchema = tokenPairSchema.extend({
  user: userSchema,
  /** The latest of `memberships`, or null for an account without a store. */
  member: membershipSchema.nullable(),
  permissions: z.array(z.enum(PERMISSIONS)),
  memberships: z.array(membershipSchema),
  /** Present when the account was just created or reset. The server keeps only its hash. */
  recoveryCode: z.string().nullable(),
});

const accountSchema = z.object({
  isTwoFactorEnabled: z.boolean(),
  memberships: z.array(membershipSchema),
  sessions: z.array(
    z.object({ id: idSchema, deviceName: z.string(), lastSeenAt: timestampSchema, isCurrent: z.boolean() }),
  ),
});

/** `POST` routes that need no session. The server registers, and the app calls, routes from these two tables. */
export const PUBLIC_ROUTES = {
  '/auth/sign-up': {
    body: clientSchema.extend({
      displayName: nameSchema,
      contact: contactSchema,
      password: newPasswordSchema,
    }),
    response: challengeSchema,
  },
  '/auth/login': {
    body: clientSchema.extend({ contact: contactSchema, password: passwordSchema }),
    response: z.union([challengeSchema, sessionResponseSchema]),
  },
  '/auth/reset': {
    body: clientSchema.extend({
      contact: contactSchema,
      recoveryCode: typedCodeSchema,
      password: newPasswordSchema,
    }),
    response: challengeSchema,
  },
  '/auth/resend': { body: challengeSchema, response: emptySchema },
  '/auth/verify': {
    body: clientSchema.extend({ challenge: tokenSchema, code: z.string().length(CODE_DIGIT_COUNT) }),
    response: sessionResponseSchema,
  },
  '/auth/refresh': { body: z.object({ refreshToken: tokenSchema }), response: tokenPairSchema },
  '/invitations/preview': {
    body: z.object({ code: typedCodeSchema }),
    response: z.object({
      storeName: z.string(),
      displayName: z.string(),
      contact: z.string(),
      hasAccount: z.boolean(),
    }),
  },
  '/invitations/accept': {
    body: clientSchema.extend({ code: typedCodeSchema, password: passwordSchema }),
    response: sessionResponseSchema,
  },
  '/stores/deleted': {
    body: z.object({ storeIds: z.array(idSchema).max(MAX_STORE_COUNT_ON_DEVICE) }),
    response: z.object({ deletedStoreIds: z.array(idSchema) }),
  },
};

/** `POST` routes that need a bearer token. */
export const SESSION_ROUTES = {
  '/auth/sign-out': { body: emptySchema, response: emptySchema },
  '/account': { body: emptySchema, response: accountSchema },
  '/account/password': {
    body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
    response: emptySchema,
  },
  '/account/two-factor': {
    body: z.object({ password: passwordSchema, isEnabled: z.boolean() }),
    response: emptySchema,
  },
  '/account/recovery-code': { body: z.object({ password: passwordSchema }), response: recoveryCodeSchema },
  '/account/sessions/revoke': { body: z.object({ sessionId: idSchema }), response: emptySchema },
  '/account/delete': { body: z.object({ password: passwordSchema }), response: emptySchema },
  // The client generates `id`, which makes a retry idempotent.
  '/stores': { body: storeSetupSchema.extend({ id: idSchema }), response: membershipSchema },
  '/stores/delete': {
    body: storeKeySchema.extend({ password: passwordSchema, storeName: nameSchema }),
    response: emptySchema,
  },
  '/devices': {
    body: storeKeySchema.extend({
      /** A random secret kept in the installation's database. The device id is derived from it. */
      installationKey: keySchema,
      name: nameSchema,
      /** From the `PushGateway`. Null removes the token, and leaving it out keeps it. */
      pushToken: noteSchema.nullable().optional(),
      /** Sent only while the device has nothing to push. `retired` means that it is signing out. */
      state: z.enum(['synced', 'retired']).optional(),
    }),
    response: z.object({ deviceId: idSchema, receiptPrefix: z.string() }),
  },
  // Inviting a contact again replaces their invitation, which is how one is resent.
  '/invitations': {
    body: storeKeySchema.extend({
      displayName: nameSchema,
      contact: contactSchema,
      roleId: idSchema,
      language: languageSchema,
    }),
    response: emptySchema,
  },
  '/invitations/withdraw': { body: storeKeySchema.extend({ invitationId: idSchema }), response: emptySchema },
  '/members/recovery-code': {
    body: storeKeySchema.extend({ userId: idSchema, password: passwordSchema }),
    response: recoveryCodeSchema,
  },
};

type Routes = typeof PUBLIC_ROUTES & typeof SESSION_ROUTES;

export type PublicPath = keyof typeof PUBLIC_ROUTES;
export type SessionPath = keyof typeof SESSION_ROUTES;
export type RequestBody<Path extends keyof Routes> = z.output<Routes[Path]['body']>;
export type ResponseBody<Path extends keyof Routes> = z.output<Routes[Path]['response']>;

export type Client = z.infer<typeof clientSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type User = z.infer<typeof userSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
export type Account = z.infer<typeof accountSchema>;
