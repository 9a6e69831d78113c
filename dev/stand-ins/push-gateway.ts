import { alertPushSchema, type AlertPush } from '@/domain/records/stock-alert';
import type { Capabilities, PushGateway } from '@/lib/capabilities';
import { generateId } from '@/lib/random';

const RETRY_DELAY_MS = 10_000;

/** The app's side of the push relay. */
export function createRelayGateway(
  relayUrl: string,
  capabilities: Pick<Capabilities, 'notifications' | 'clock' | 'getRandomBytes'>,
): PushGateway {
  const token = generateId(capabilities);

  async function pollRelay(handler: (push: AlertPush) => void, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${relayUrl}/${token}`, { signal });
        for (const push of alertPushSchema.array().parse(await response.json())) handler(push);
      } catch {
        if (!signal.aborted) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  return {
    register: async () => ((await capabilities.notifications.hasPermission()) ? token : null),
    onAlert(handler) {
      const controller = new AbortController();
      void pollRelay(handler, controller.signal);
      return () => controller.abort();
    },
  };
}
