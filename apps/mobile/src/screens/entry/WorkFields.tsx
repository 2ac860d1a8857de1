import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ShareToFeedField } from '@/components/community/ShareToFeedField';
import { InstantField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { Row } from '@/components/Row';
import { useFormats } from '@/i18n/formats';
import { useAccount } from '@/store/store';
import { CostField, LabourField, ProductField } from './CostFields';
import { LastPickField, PriceField } from './HarvestFields';
import { QuantityFields } from './QuantityFields';
import { sectionsInView, sectionsOf, type Section } from './sections';
import { TreatmentFields } from './TreatmentFields';
import type { EntryProps } from './useEntryForm';
import { useEverShown } from './useEverShown';

/** A new entry shows its type's own fields, and the rest on request. A stored one shows all. */
export function WorkFields({ entry }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { form, shown, view, stored, openedAt, photos, choosePhotos } = entry;
  const [isUnfolded, setUnfolded] = useState(false);
  const reasons = {
    isPro: useAccount().profile.level === 'pro',
    last: view.interventions.find(({ type }) => type === shown.type),
    errors: form.errors,
    openedAt,
    isAddingPhotos: Boolean(photos.source ?? photos.refusal),
  };
  const inView = useEverShown(sectionsInView(shown, reasons), shown.type);
  const sections = sectionsOf(shown.type);
  const folded =
    isUnfolded || stored.length > 0 ? [] : sections.filter((section) => !inView.includes(section));

  const parts: Record<Section, ReactElement> = {
    quantity: <QuantityFields entry={entry} />,
    price: <PriceField entry={entry} />,
    lastPick: <LastPickField entry={entry} />,
    treatment: <TreatmentFields entry={entry} />,
    product: <ProductField entry={entry} />,
    cost: <CostField entry={entry} />,
    labour: <LabourField entry={entry} />,
    when: <InstantField label={t('entry.when')} {...form.field('at')} />,
    photos: <PhotoField {...form.field('photoKeys')} onChange={choosePhotos} picker={photos} />,
    notes: <TextField label={t('entry.notes')} {...form.input('notes')} multiline />,
    share: <ShareToFeedField {...form.field('share')} edited={stored[0]} />,
  };
  const foldedWords: Partial<Record<Section, string>> = t('entry.folded', { returnObjects: true });
  return (
    <>
      {sections.map(
        (section) => !folded.includes(section) && <Fragment key={section}>{parts[section]}</Fragment>,
      )}
      {folded.length > 0 && (
        <View className="flex-row items-center gap-2 border-t border-hairline pt-2">
          <View className="flex-1">
            <Row
              icon="chevron-down"
              title={t('entry.more')}
              detail={[
                folded.includes('when') && `${formats.day(shown.at)} ${formats.time(shown.at)}`,
                ...folded.map((section) => foldedWords[section]),
              ]
                .filter(Boolean)
                .join(', ')}
              right={false}
              onPress={() => setUnfolded(true)}
            />
          </View>
          {folded.includes('photos') && (
            <>
              <IconButton
                icon="camera-outline"
                label={t('photos.camera')}
                onPress={() => photos.add('camera')}
              />
              <IconButton
                icon="image-multiple-outline"
                label={t('photos.library')}
                onPress={() => photos.add('library')}
              />
            </>
          )}
        </View>
      )}
    </>
  );
}
