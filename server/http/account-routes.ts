import type { FastifySchema } from 'fastify';

import {
  PUBLIC_ROUTES,
  SESSION_ROUTES,
  type PublicPath,
  type RequestBody,
  type ResponseBody,
  type SessionPath,
} from '@/domain/account/protocol';
import {
  changePassword,
  deleteAccount,
  getAccount,
  renewRecoveryCode,
  revokeSession,
  setTwoFactor,
} from '@/server/account/account-settings';
import { logIn, signUp, startPasswordReset, verifyCode } from '@/server/auth/accounts';
import { resendCode } from '@/server/auth/challenges';
import { endSession, refreshSession, type Session } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { App } from '@/server/http/app-type';
import { BEARER_SECURITY, getSession } from '@/server/http/session-hook';
import { createStore } from '@/server/stores/create-store';
import { deleteStore, listDeletedStores } from '@/server/stores/delete-store';
import { registerDevice } from '@/server/stores/tills';
import {
  acceptInvitation,
  inviteMember,
  previewInvitation,
  withdrawInvitation,
} from '@/server/team/invitations';
import { issueMemberRecoveryCode } from '@/server/team/members';

const PUBLIC_HANDLERS: {
  [Path in PublicPath]: (
    context: ServerContext,
    body: RequestBody<Path>,
  ) => Promise<ResponseBody<Path> | void>;
} = {
  '/auth/sign-up': signUp,
  '/auth/login': logIn,
  '/auth/reset': startPasswordReset,
  '/auth/resend': (context, body) => resendCode(context, body.challenge),
  '/auth/verify': verifyCode,
  '/auth/refresh': (context, body) => refreshSession(context, body.refreshToken),
  '/invitations/preview': previewInvitation,
  '/invitations/accept': acceptInvitation,
  '/stores/deleted': listDeletedStores,
};

const SESSION_HANDLERS: {
  [Path in SessionPath]: (
    context: ServerContext,
    session: Session,
    body: RequestBody<Path>,
  ) => Promise<ResponseBody<Path> | void>;
} = {
  '/auth/sign-out': (context, session) => endSession(context, session.id),
  '/account': getAccount,
  '/account/password': changePassword,
  '/account/two-factor': setTwoFactor,
  '/account/recovery-code': renewRecoveryCode,
  '/account/sessions/revoke': revokeSession,
  '/account/delete': deleteAccount,
  '/stores': createStore,
  '/stores/delete': deleteStore,
  '/devices': registerDevice,
  '/invitations': inviteMember,
  '/invitations/withdraw': withdrawInvitation,
  '/members/recovery-code': issueMemberRecoveryCode,
};

function registerPublicRoute<Path extends PublicPath>(app: App, context: ServerContext, path: Path): void {
  const { body, response } = PUBLIC_ROUTES[path];
  // The limit per address is loose, because a mobile network puts many users behind one address.
  const config = { rateLimit: { max: context.config.AUTH_REQUESTS_PER_MINUTE, timeWindow: 60_000 } };
  const schema: FastifySchema = { body, response: { 200: response } };
  app.post(
    path,
    { config, schema },
    async (request) => (await PUBLIC_HANDLERS[path](context, request.body as RequestBody<Path>)) ?? {},
  );
}

function registerSessionRoute<Path extends SessionPath>(app: App, context: ServerContext, path: Path): void {
  const { body, response } = SESSION_ROUTES[path];
  const schema: FastifySchema = { body, response: { 200: response }, security: BEARER_SECURITY };
  app.post(path, { schema }, async (request) => {
    return (
      (await SESSION_HANDLERS[path](context, getSession(request), request.body as RequestBody<Path>)) ?? {}
    );
  });
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  for (const path of Object.keys(PUBLIC_ROUTES) as PublicPath[]) registerPublicRoute(app, context, path);
  for (const path of Object.keys(SESSION_ROUTES) as SessionPath[]) registerSessionRoute(app, context, path);
}
