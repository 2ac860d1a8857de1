import type { Language } from '@farm/domain/texts/translations';
import { i18n } from '@/i18n/i18n';
import { accountApi } from '@/store/accountApi';
import type { ApiFailure } from '@/store/http';
import type { WaitingLanguage } from '@/store/outbox';
import type { Account } from '@/store/session';
import { store } from '@/store/store';
import { addToOutbox, isFinal } from './outbox/outbox';
import { rememberProfile } from './session';
import { showToast } from './toast';

/** Takes effect at once, with or without a network. */
export async function chooseLanguage({ email, profile }: Account, language: Language): Promise<void> {
  try {
    await addToOutbox(email, { kind: 'language', id: profile.id, language });
    await rememberProfile({ ...profile, language });
  } catch {
    showToast(i18n.t('common.saveFailed'), { failed: true });
  }
}

export async function sendLanguage({ language }: WaitingLanguage): Promise<boolean> {
  const { error } = await store.dispatch(
    accountApi.endpoints.editProfile.initiate({ language }, { track: false }),
  );
  return !error || isFinal(error as ApiFailure);
}
