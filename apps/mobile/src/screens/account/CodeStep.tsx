import { verifyRequestSchema } from '@farm/domain/account/signIn';
import { SECOND_MS } from '@farm/domain/durations';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/services/toast';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useTypedForm } from '@/hooks/useTypedForm';
import { beginSession } from '@/services/session';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/store/accountApi';
import { isUnreachable, signInMessage } from './signInMessage';

const RESEND_AFTER_S = 30;

export interface SentCode {
  email: string;
  standIn: boolean;
}

function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [seconds, setSeconds] = useState(RESEND_AFTER_S);
  useEffect(() => {
    if (seconds === 0) return undefined;
    const timer = setTimeout(() => setSeconds(seconds - 1), SECOND_MS);
    return () => clearTimeout(timer);
  }, [seconds]);
  const resend = async (): Promise<void> => {
    const { error } = await requestCode({ email });
    if (error) showToast(signInMessage(error, t), { failed: true });
    else setSeconds(RESEND_AFTER_S);
  };
  if (seconds > 0)
    return (
      <Text variant="caption" className="py-4 text-center">
        {t('signIn.resendIn', { seconds })}
      </Text>
    );
  return <Button kind="link" label={t('signIn.resend')} busy={isLoading} onPress={resend} />;
}

interface Props {
  sent: SentCode;
  onBack(): void;
  onSignedIn?(): void;
}

export function CodeStep({ sent: { email, standIn }, onBack, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useTypedForm(verifyRequestSchema, { email, code: '' });
  const [verify, verification] = useVerifyCodeMutation();
  useAndroidBack(onBack);
  const submit = form.handleSubmit(async (credentials) => {
    const { data, error } = await verify(credentials);
    if (!data) return form.setError('code', { message: signInMessage(error, t) });
    await beginSession(email, data).then(onSignedIn, () =>
      showToast(t('common.saveFailed'), { failed: true }),
    );
  });
  return (
    <Screen
      title={t('signIn.codeTitle')}
      onBack={onBack}
      footer={
        <Button
          label={t(isUnreachable(verification.error) ? 'common.retry' : 'signIn.verify')}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {standIn ? (
        <Banner tone="accent" icon="flask-outline" title={t('signIn.standIn')} />
      ) : (
        <Text color="muted" className="text-center">
          {t('signIn.codeSent', { email })}
        </Text>
      )}
      <TextField
        label={t('signIn.code')}
        {...form.input('code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ textAlign: 'center', fontSize: 28, fontWeight: '700', letterSpacing: 12 }}
        onSubmitEditing={() => submit()}
      />
      <ResendButton email={email} />
    </Screen>
  );
}
