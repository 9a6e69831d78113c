import type { ServerConfig } from '@/server/config';

const TIMEOUT_MS = 15_000;

export type Sms = { to: string; text: string };

export type SmsSender = { sendSms: (sms: Sms) => Promise<void> };

function fillTemplate(template: string, sms: Sms, escapeValue: (value: string) => string): string {
  const values: Record<string, string> = { ...sms, digits: sms.to.slice(1) };
  return template.replace(/\{(to|digits|text)\}/g, (_match, name: string) => escapeValue(values[name] ?? ''));
}

function escapeJsonString(value: string): string {
  return JSON.stringify(value).slice(1, -1);
}

/** Sends each SMS as the HTTP request that the settings describe. Undefined without `SMS_URL`. */
export function createHttpSmsSender(
  config: Pick<ServerConfig, 'SMS_URL' | 'SMS_BODY' | 'SMS_HEADERS'>,
): SmsSender | undefined {
  const { SMS_URL: urlTemplate, SMS_BODY: bodyTemplate } = config;
  if (!urlTemplate) return undefined;
  const isJson = /^\s*[[{]/.test(bodyTemplate ?? '');
  const headers = new Headers(config.SMS_HEADERS);
  if (bodyTemplate && !headers.has('content-type')) {
    headers.set('content-type', isJson ? 'application/json' : 'application/x-www-form-urlencoded');
  }
  return {
    async sendSms(sms) {
      const response = await fetch(fillTemplate(urlTemplate, sms, encodeURIComponent), {
        method: bodyTemplate ? 'POST' : 'GET',
        headers,
        body: bodyTemplate
          ? fillTemplate(bodyTemplate, sms, isJson ? escapeJsonString : encodeURIComponent)
          : undefined,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // The reply is not logged, because a gateway may echo the text, which holds a code.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered with status ${response.status}`);
    },
  };
}
