import { isNote } from '@farm/domain/logbook/diary';
import { jobOf, wholeOf, type Job } from '@farm/domain/logbook/jobs';
import { NavigationContext } from '@react-navigation/native';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { IconButton } from '@/components/Button';
import { Thumbnails } from '@/components/photos/PhotoStrip';
import { SyncTag } from '@/components/SyncTag';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { entryTitle } from '@/i18n/entryWords';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { jobPlace, speciesOf } from '@/i18n/jobWords';
import { NOTE_LOOK, TYPE_LOOKS } from '@/theme/looks';
import { colors, softShadow } from '@/theme/theme';
import { EntryPhoto, EntryPicture } from './EntryPicture';

interface Props {
  job: Job;
  /** A filter may have left out some of the job's plots. */
  isFiltered: boolean;
  onOpenPhoto(key: string): void;
}

const isSame = ({ job, ...rest }: Props, { job: nextJob, ...next }: Props): boolean =>
  shallowEqual(job, nextJob) && shallowEqual(rest, next);

export const EntryCard = memo(function EntryCard({ job, isFiltered, onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = use(NavigationContext);
  const view = useLogbook().view();
  // Other entries are not followed, so that a save draws only its own card.
  useLogbookPart((logbook) => logbook.view().plotsById);
  useLogbookPart((logbook) => logbook.view().cropsById);

  const entry = wholeOf(job);
  const isWork = !isNote(entry);
  const look = isWork ? TYPE_LOOKS[entry.type] : NOTE_LOOK;
  const onlyPhoto = entry.photoKeys.length === 1 ? entry.photoKeys[0] : undefined;
  const plotCount = isFiltered ? jobOf(job[0], view.interventions).length : job.length;
  const remarks = isWork && dotted(entry.product, entry.notes);
  return (
    <View testID="entry" style={softShadow} className="rounded-xl border border-hairline bg-page">
      <View className="flex-row items-center">
        {onlyPhoto && <EntryPhoto photoKey={onlyPhoto} look={look} onOpen={onOpenPhoto} />}
        <Touch
          onPress={() => navigation?.navigate('EntryForm', { entryId: entry.id })}
          className={`flex-1 flex-row items-center gap-3 py-2 pl-2 ${isWork ? '' : 'pr-3'}`}
        >
          {!onlyPhoto && <EntryPicture species={speciesOf(job, view.cropsById)} look={look} />}
          <View className="flex-1">
            {isWork ? (
              <Text variant="heading">{entryTitle(entry, t, formats)}</Text>
            ) : (
              <Text numberOfLines={2} testID="excerpt">
                {entry.notes ?? t('diary.note')}
              </Text>
            )}
            <Text variant="caption" numberOfLines={job.length > 1 ? 1 : 2} testID="excerpt">
              {jobPlace(job, view, t)}
            </Text>
            {plotCount > job.length && (
              <Text variant="caption" color="accent-text">
                {t('journal.share', { count: plotCount })}
              </Text>
            )}
            {remarks ? (
              <Text variant="caption" numberOfLines={1} testID="excerpt" className="italic">
                {remarks}
              </Text>
            ) : null}
            <View className="min-h-[22px] flex-row flex-wrap items-center gap-x-1.5">
              <Text variant="caption">{formats.time(entry.at)}</Text>
              <SyncTag id={job.map(({ id }) => id)} />
              {entry.costEur !== null && (
                <Text variant="label" className="ml-auto">
                  {formats.money(entry.costEur)}
                </Text>
              )}
            </View>
          </View>
        </Touch>
        {isWork && (
          <IconButton
            plain
            icon="repeat"
            color={colors['accent-text']}
            label={t('journal.logAgain')}
            onPress={() => navigation?.navigate('EntryForm', { repeatId: entry.id })}
          />
        )}
      </View>
      {entry.photoKeys.length > 1 && (
        <View className="px-2 pb-2">
          <Thumbnails photoKeys={entry.photoKeys} onOpen={onOpenPhoto} />
        </View>
      )}
    </View>
  );
}, isSame);
