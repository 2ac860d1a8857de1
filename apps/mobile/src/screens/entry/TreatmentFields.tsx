import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '@/components/form/TextField';
import type { EntryProps } from './useEntryForm';

/** What the treatment register needs. All but the stage are remembered with the product. */
export function TreatmentFields({ entry: { form, shown } }: EntryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t('entry.target')} {...form.input('target')} value={shown.target} />
      <NumberField
        label={t('entry.waitDays')}
        {...form.input('waitDays')}
        value={shown.waitDays}
        inputMode="numeric"
        suffix={t('units.days')}
      />
      <TextField
        label={t('entry.authorisationNumber')}
        {...form.input('authorisationNumber')}
        value={shown.authorisationNumber}
        autoCapitalize="characters"
        autoCorrect={false}
        hint={shown.authorisationNumber ? undefined : t('entry.onTheLabel')}
      />
      <TextField
        label={t('entry.growthStage')}
        {...form.input('growthStage')}
        hint={t('entry.growthStageHint')}
      />
    </>
  );
}
