import type { TFunction } from 'i18next';

import { formatResetTime } from '../i18n/format-time';
import { AppError } from './app-error';

export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof AppError)) return t('errors.internal_error');
  const message = t(`errors.${error.code}`);
  return error.resetAt ? `${message} ${formatResetTime(error.resetAt, t)}` : message;
}
