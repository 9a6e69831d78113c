import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isPhoneContact } from '@/domain/account/contact';
import { ApiError } from '@/domain/api-error';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { countAttempt, type Requester } from '@/server/auth/attempt-limits';
import type { ServerContext } from '@/server/context';
import type { SmsSender } from '@/server/messaging/sms-sender';
import type { MessageContent } from '@/server/messaging/texts';

const MAIL_LIMIT = { name: 'mail', maxCount: 20, windowMs: HOUR_MS };

function requireSmsSender({ smsSender, config }: ServerContext, phone: string): SmsSender {
  if (!smsSender || !config.SMS_COUNTRIES.includes(parsePhoneNumberFromString(phone)?.country ?? '')) {
    throw new ApiError('sms_unavailable', 'This server sends no SMS to the country of contact');
  }
  return smsSender;
}

/** Call it before looking the account up, so that the answer does not depend on whether one exists. */
export function assertReachable(context: ServerContext, contact: string): void {
  if (isPhoneContact(contact)) requireSmsSender(context, contact);
}

async function countSms(context: ServerContext, requester: Requester): Promise<void> {
  const { SMS_PER_NUMBER_PER_DAY, SMS_PER_DAY } = context.config;
  // Known devices have budgets of their own, which strangers cannot use up.
  const scope = requester.scope === 'unknown' ? 'unknown' : 'known';
  await countAttempt(
    context,
    { name: 'sms', maxCount: SMS_PER_NUMBER_PER_DAY, windowMs: DAY_MS },
    { ...requester, scope },
  );
  await countAttempt(
    context,
    { name: 'sms_total', maxCount: SMS_PER_DAY, windowMs: DAY_MS },
    { contact: '', scope },
  );
}

function rejectDelivery(cause: unknown): never {
  throw new ApiError('delivery_failed', 'The message could not be sent to contact', { cause });
}

export async function sendMessage(
  context: ServerContext,
  requester: Requester,
  content: MessageContent,
): Promise<void> {
  const to = requester.contact;
  if (isPhoneContact(to)) {
    const smsSender = requireSmsSender(context, to);
    await countSms(context, requester);
    await smsSender.sendSms({ to, text: content.text }).catch(rejectDelivery);
  } else {
    await countAttempt(context, MAIL_LIMIT, requester);
    await context.mailSender.sendMail({ to, ...content }).catch(rejectDelivery);
  }
}
