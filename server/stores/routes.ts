import { createStoreRequestSchema, registerDeviceRequestSchema } from '@/domain/account/protocol';
import { authenticateRequest } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { App } from '@/server/http/app-type';
import { createStore } from '@/server/stores/create-store';
import { registerDevice } from '@/server/stores/tills';

export function registerStoreRoutes(app: App, context: ServerContext): void {
  app.post('/stores', { schema: { body: createStoreRequestSchema } }, async (request) => {
    const session = await authenticateRequest(context, request);
    return createStore(context, session.userId, request.body);
  });

  app.post('/devices', { schema: { body: registerDeviceRequestSchema } }, async (request) => {
    const session = await authenticateRequest(context, request);
    return registerDevice(context, session, request.body);
  });
}
