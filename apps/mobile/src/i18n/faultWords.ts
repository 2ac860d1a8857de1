import type { TFunction } from 'i18next';
import { getErrorMessage } from 'react-error-boundary';

const LONGEST = 200;

/** The cause as it was thrown, for the grower to pass on to whoever runs their server. */
export function faultCause(error: unknown, t: TFunction): string {
  return t('fault.cause', { cause: (getErrorMessage(error) ?? String(error)).slice(0, LONGEST) });
}

export function failedAction(error: unknown, t: TFunction): string {
  return `${t('fault.action')} ${faultCause(error, t)}`;
}
