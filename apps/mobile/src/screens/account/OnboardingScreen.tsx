import { editableProfileSchema, LEVELS, VISIBILITIES, type Profile } from '@farm/domain/account/profile';
import { approximate } from '@farm/domain/coordinates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { Choice } from '@/components/form/Choice';
import { Labelled } from '@/components/form/Labelled';
import { RegionField } from '@/components/form/RegionField';
import { TextField } from '@/components/form/TextField';
import { Row, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTypedForm } from '@/hooks/useTypedForm';
import { currentLanguage } from '@/i18n/i18n';
import { PlotForm } from '@/screens/plots/PlotForm';
import { currentPosition } from '@/services/location';
import { rememberProfile, signOut } from '@/services/session';
import { useEditProfileMutation } from '@/store/accountApi';

const schema = editableProfileSchema.omit({ hourlyRateEur: true });

function AboutYou({ onSaved }: { onSaved(profile: Profile): void }): ReactElement {
  const { t } = useTranslation();
  const [editProfile] = useEditProfileMutation();
  const [locationError, setLocationError] = useState<string>();
  const blank: z.input<typeof schema> = {
    displayName: '',
    level: 'amateur',
    region: '',
    lat: null,
    lon: null,
    shareLocation: false,
    visibility: 'public',
    language: currentLanguage(),
  };
  const form = useTypedForm(schema, blank);
  const submit = form.handleSubmit((edit) => editProfile(edit).unwrap().then(onSaved, form.showFailure));

  const locate = async (wanted: boolean): Promise<void> => {
    const position = wanted ? await currentPosition({ ask: true }) : null;
    const place = position && approximate(position);
    setLocationError(wanted && !place ? t('common.noLocation') : undefined);
    form.field('lat').onChange(place?.lat ?? null);
    form.field('lon').onChange(place?.lon ?? null);
  };

  return (
    <Screen
      title={t('onboarding.title')}
      onBack={signOut}
      footer={<Button label={t('onboarding.continue')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <TextField label={t('onboarding.displayName')} {...form.input('displayName')} autoComplete="name" />
      <Choice
        label={t('onboarding.level')}
        {...form.field('level')}
        options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
      />
      <RegionField label={t('onboarding.region')} {...form.field('region')} />
      <Choice
        label={t('onboarding.visibility')}
        {...form.field('visibility')}
        hint={t(`onboarding.visibilityHints.${form.values.visibility}`)}
        options={VISIBILITIES.map((value) => ({ value, label: t(`onboarding.visibilities.${value}`) }))}
      />
      <Labelled error={locationError}>
        <SwitchRow
          icon="crosshairs-gps"
          title={t('onboarding.useLocation')}
          detail={t('onboarding.useLocationHint')}
          value={form.values.lat !== null}
          onChange={locate}
        />
      </Labelled>
      <SwitchRow
        icon="map-marker-radius-outline"
        title={t('onboarding.shareLocation')}
        detail={t('onboarding.shareLocationHint')}
        {...form.field('shareLocation')}
      />
      <Row
        icon="currency-eur"
        title={t('onboarding.currency')}
        right={<Text color="muted">{t('onboarding.euro')}</Text>}
      />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const [saved, setSaved] = useState<Profile>();
  if (!saved) return <AboutYou onSaved={setSaved} />;
  const finish = (): Promise<void> => rememberProfile(saved);
  return (
    <PlotForm
      title={t('onboarding.firstPlot')}
      profile={saved}
      onSaved={finish}
      secondAction={<Button kind="link" label={t('onboarding.skip')} onPress={finish} />}
    />
  );
}
