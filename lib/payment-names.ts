import type { TFunction } from 'i18next';

import { BANK_TRANSFER, parseChannel, type Payment, type PaymentMeans } from '@/domain/payments';
import { joinDetails, type Localizer } from '@/lib/format';

export function getWalletName(wallet: string, t: TFunction): string {
  return wallet === BANK_TRANSFER ? t('payments.bankTransfer') : wallet;
}

export function getMeansName({ method, wallet }: PaymentMeans, t: TFunction): string {
  return method === 'mobile_money' && wallet ? getWalletName(wallet, t) : t(`sales.paymentMethods.${method}`);
}

export function getChannelName(channel: string, t: TFunction): string {
  return getMeansName(parseChannel(channel), t);
}

export function describeMeans(means: PaymentMeans, t: TFunction): string {
  return joinDetails([getMeansName(means, t), means.reference]);
}

/** With their amounts if there are several. */
export function describePayments(payments: Payment[], { t, formatMoney }: Localizer): string {
  return payments
    .map(
      (payment) => describeMeans(payment, t) + (payments.length > 1 ? ` ${formatMoney(payment.amount)}` : ''),
    )
    .join(' + ');
}
