import { editableProfileSchema } from '@farm/domain/account/profile';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { Row, SectionTitle } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLogbookPart } from '@/hooks/useLogbook';
import { useTypedForm } from '@/hooks/useTypedForm';
import { currentLanguage } from '@/i18n/i18n';
import { PlotForm } from '@/components/plots/PlotForm';
import { IdentityFields, PrivacyFields } from '@/components/profile/ProfileFields';
import { AlertChoices } from '@/components/weather/AlertChoices';
import { finishOnboarding, rememberProfile, signOut } from '@/services/session';
import { useEditProfileMutation } from '@/store/accountApi';
import { isNewcomer } from '@/store/session';
import { useAccount } from '@/store/store';

const schema = editableProfileSchema.omit({ hourlyRateEur: true }).required({ alertsByMail: true });

function AboutYou(): ReactElement {
  const { t } = useTranslation();
  const [editProfile] = useEditProfileMutation();
  const blank: z.input<typeof schema> = {
    displayName: '',
    level: 'amateur',
    region: '',
    lat: null,
    lon: null,
    shareLocation: false,
    visibility: 'public',
    alertsByMail: false,
    language: currentLanguage(),
  };
  const form = useTypedForm(schema, blank);
  const submit = form.handleSubmit((edit) =>
    editProfile(edit).unwrap().then(rememberProfile, form.showFailure),
  );

  return (
    <Screen
      title={t('onboarding.title')}
      onBack={signOut}
      footer={<Button label={t('onboarding.continue')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <IdentityFields form={form} />
      <PrivacyFields visibility={form.field('visibility')} shareLocation={form.field('shareLocation')} />
      <Row
        icon="currency-eur"
        title={t('onboarding.currency')}
        right={<Text color="muted">{t('onboarding.euro')}</Text>}
      />
      <SectionTitle title={t('warningAlerts.title')} />
      <AlertChoices byMail={form.field('alertsByMail')} />
    </Screen>
  );
}

function FirstPlot(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAccount();
  // It may also have been saved just before the app was killed, or come from another device.
  const hasPlot = useLogbookPart((logbook) => logbook.view().plots.length > 0);
  useEffect(() => {
    if (hasPlot) void finishOnboarding();
  }, [hasPlot]);
  return (
    <PlotForm
      title={t('onboarding.firstPlot')}
      profile={profile}
      onSaved={finishOnboarding}
      secondAction={<Button kind="link" label={t('onboarding.skip')} onPress={finishOnboarding} />}
    />
  );
}

export function OnboardingScreen(): ReactElement {
  return isNewcomer(useAccount().profile) ? <AboutYou /> : <FirstPlot />;
}
