import type { z } from 'zod';

import {
  PUBLIC_ROUTES,
  SESSION_ROUTES,
  type PublicPath,
  type RequestBody,
  type ResponseBody,
  type SessionPath,
} from '@/domain/account/protocol';
import { callApi } from '@/lib/http/api-client';
import { callApiAsUser } from '@/services/account/session';
import type { DeviceContext, UserContext } from '@/services/context';

export function callPublicRoute<Path extends PublicPath>(
  device: DeviceContext,
  path: Path,
  body: RequestBody<Path>,
): Promise<ResponseBody<Path>> {
  const responseSchema: z.ZodType = PUBLIC_ROUTES[path].response;
  return callApi(device, { method: 'POST', path, body, responseSchema }) as Promise<ResponseBody<Path>>;
}

export function callSessionRoute<Path extends SessionPath>(
  context: UserContext,
  path: Path,
  body: RequestBody<Path>,
  timeoutMs?: number,
): Promise<ResponseBody<Path>> {
  const responseSchema: z.ZodType = SESSION_ROUTES[path].response;
  return callApiAsUser(context, context.userId, {
    method: 'POST',
    path,
    body,
    responseSchema,
    timeoutMs,
  }) as Promise<ResponseBody<Path>>;
}
