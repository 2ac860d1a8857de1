import type { TFunction } from 'i18next';
import type { ApiFailure } from '@/store/http';

export function isUnreachable(failure: unknown): boolean {
  return (failure as ApiFailure | undefined)?.status === 0;
}

export function signInMessage(failure: unknown, t: TFunction): string {
  const { status, message } = failure as ApiFailure;
  const known: Record<number, string> = {
    0: t('signIn.unreachable'),
    401: t('signIn.wrongCode'),
    429: t('signIn.tooOften'),
  };
  return known[status] ?? message;
}
