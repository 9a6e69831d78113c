import type { TFunction } from 'i18next';

import { ApiError } from '@/domain/api-error';
import { RefusalError } from '@/domain/sync/refusal';
import { NewerDatabaseError } from '@/lib/database/migrate';
import { FieldError } from '@/lib/field-error';
import { TransportError } from '@/lib/http/api-client';

/** Words an error for the user. `fallback` describes an error of unknown kind. */
export function describeError(error: unknown, t: TFunction, fallback: string = t('errors.notSaved')): string {
  if (error instanceof FieldError) return t(`errors.field.${error.reason}`, { detail: error.detail });
  if (error instanceof RefusalError) return t(`errors.refusal.${error.reason}`);
  if (error instanceof TransportError) return t('errors.offline');
  if (error instanceof NewerDatabaseError) return t('errors.api.update_required');
  if (error instanceof ApiError) return t(`errors.api.${error.code}`);
  return fallback;
}
