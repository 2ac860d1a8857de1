import { LEVELS, VISIBILITIES, type Profile } from '@farm/domain/account/profile';
import type { Identity } from '@farm/domain/account/profileForm';
import { approximate } from '@farm/domain/coordinates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/form/Choice';
import { Labelled } from '@/components/form/Labelled';
import { RegionField } from '@/components/form/RegionField';
import { TextField } from '@/components/form/TextField';
import { SwitchRow } from '@/components/Row';
import { useMayLocate } from '@/hooks/useMayLocate';
import type { TypedForm } from '@/hooks/useTypedForm';
import { currentPosition } from '@/services/location';

interface Setting<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function IdentityFields({
  form,
}: {
  form: Pick<TypedForm<Identity, unknown>, 'field' | 'input'>;
}): ReactElement {
  const { t } = useTranslation();
  const [locationError, setLocationError] = useState<string>();

  const locate = async (wanted: boolean): Promise<void> => {
    const position = wanted ? await currentPosition({ ask: true }) : null;
    const place = position && approximate(position);
    setLocationError(wanted && !place ? t('common.noLocation') : undefined);
    form.field('lat').onChange(place?.lat ?? null);
    form.field('lon').onChange(place?.lon ?? null);
  };

  return (
    <>
      <TextField label={t('onboarding.displayName')} {...form.input('displayName')} autoComplete="name" />
      <Choice
        label={t('onboarding.level')}
        {...form.field('level')}
        options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
      />
      <RegionField label={t('onboarding.region')} {...form.field('region')} />
      <Labelled error={locationError}>
        <SwitchRow
          icon="crosshairs-gps"
          title={t('onboarding.useLocation')}
          detail={t('onboarding.useLocationHint')}
          value={form.field('lat').value !== null}
          onChange={locate}
        />
      </Labelled>
    </>
  );
}

interface PrivacyProps {
  visibility: Setting<Profile['visibility']>;
  shareLocation: Setting<boolean>;
}

export function PrivacyFields({ visibility, shareLocation }: PrivacyProps): ReactElement {
  const { t } = useTranslation();
  const { granted, ask } = useMayLocate();
  const [wasWanted, setWasWanted] = useState(false);
  const isRefused = granted === false && (wasWanted || shareLocation.value);
  const share = async (wanted: boolean): Promise<void> => {
    if (!wanted || (await ask())) shareLocation.onChange(wanted);
    setWasWanted(wanted);
  };
  return (
    <>
      <Choice
        label={t('onboarding.visibility')}
        {...visibility}
        hint={t(`onboarding.visibilityHints.${visibility.value}`)}
        options={VISIBILITIES.map((value) => ({ value, label: t(`onboarding.visibilities.${value}`) }))}
      />
      <Labelled error={isRefused ? t('profile.locationRefused') : undefined}>
        <SwitchRow
          icon="map-marker-radius-outline"
          title={t('onboarding.shareLocation')}
          detail={t('onboarding.shareLocationHint')}
          value={shareLocation.value}
          onChange={share}
        />
      </Labelled>
    </>
  );
}
