import { codeRequestSchema } from '@farm/domain/account/signIn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTypedForm } from '@/hooks/useTypedForm';
import { useRequestCodeMutation } from '@/store/accountApi';
import { useAccount } from '@/store/store';
import { CodeStep, type SentCode } from './CodeStep';
import { FarmPicture } from './FarmPicture';
import { SignedOutBanner } from './SignedOutBanner';
import { isUnreachable, signInMessage } from './signInMessage';

interface Props {
  knownEmail?: string;
  onSignedIn?(): void;
}

export function SignInScreen({ knownEmail, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useTypedForm(codeRequestSchema, { email: knownEmail ?? '' });
  const [requestCode, request] = useRequestCodeMutation();
  const [sent, setSent] = useState<SentCode>();
  const submit = form.handleSubmit(async ({ email }) => {
    const { data, error } = await requestCode({ email });
    if (data) setSent({ email, standIn: data.standIn });
    else form.setError('email', { message: signInMessage(error, t) });
  });

  if (sent) return <CodeStep sent={sent} onBack={() => setSent(undefined)} onSignedIn={onSignedIn} />;
  return (
    <Screen
      title={knownEmail && t('signIn.again')}
      footer={
        <Button
          label={t(isUnreachable(request.error) ? 'common.retry' : 'signIn.sendCode')}
          busy={request.isLoading}
          onPress={submit}
        />
      }
    >
      <SignedOutBanner />
      <FarmPicture />
      <Text variant="display" role="heading" className="text-center">
        {t('signIn.title')}
      </Text>
      <Text color="muted" className="text-center">
        {t('signIn.pitch')}
      </Text>
      <TextField
        label={t('signIn.email')}
        {...form.input('email')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactElement {
  return (
    <SignInScreen
      knownEmail={useAccount().email}
      onSignedIn={() => navigation.canGoBack() && navigation.goBack()}
    />
  );
}
