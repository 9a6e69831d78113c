import {
  challengeSchema,
  loginRequestSchema,
  refreshRequestSchema,
  signUpRequestSchema,
  verifyRequestSchema,
} from '@/domain/account/protocol';
import { logIn, signUp, verifyCode } from '@/server/auth/accounts';
import { resendCode } from '@/server/auth/challenges';
import { authenticateRequest, endSession, refreshSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { App } from '@/server/http/app-type';

export function registerAuthRoutes(app: App, context: ServerContext, requestsPerMinute: number): void {
  const config = { rateLimit: { max: requestsPerMinute, timeWindow: 60_000 } };

  app.post('/auth/sign-up', { config, schema: { body: signUpRequestSchema } }, (request) =>
    signUp(context, request.body),
  );

  app.post('/auth/login', { config, schema: { body: loginRequestSchema } }, (request) =>
    logIn(context, request.body),
  );

  app.post('/auth/resend', { config, schema: { body: challengeSchema } }, async (request) => {
    await resendCode(context, request.body.challenge);
    return { ok: true };
  });

  app.post('/auth/verify', { config, schema: { body: verifyRequestSchema } }, (request) =>
    verifyCode(context, request.body),
  );

  app.post('/auth/refresh', { schema: { body: refreshRequestSchema } }, (request) =>
    refreshSession(context, request.body.refreshToken),
  );

  app.post('/auth/sign-out', async (request) => {
    const session = await authenticateRequest(context, request);
    await endSession(context, session.id);
    return { ok: true };
  });
}
