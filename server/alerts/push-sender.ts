import type { AlertPush } from '@/domain/records/stock-alert';

/** The server's side of a push service. `tokens` come from the app's `PushGateway`. */
export type PushSender = { sendPush: (tokens: string[], push: AlertPush) => Promise<void> };
