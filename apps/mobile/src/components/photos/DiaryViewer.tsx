import { isNote, photosOf, type DiaryPhoto } from '@farm/domain/logbook/diary';
import { jobOf, wholeOf } from '@farm/domain/logbook/jobs';
import type { Intervention } from '@farm/domain/logbook/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogbook } from '@/hooks/useLogbook';
import { entryTitle } from '@/i18n/entryWords';
import { dotted } from '@/i18n/figureWords';
import { useFormats } from '@/i18n/formats';
import { jobPlace } from '@/i18n/jobWords';
import { Text } from '../Text';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  entries: readonly Intervention[];
  photoKey: string;
  onClose(): void;
}

/** Opens on one photo, and swipes through all those of the entries, each with its crop, date and note. */
export function DiaryViewer({ entries, photoKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const view = useLogbook().view();
  // A sync must not change the photo under the grower's finger.
  const [photos] = useState(() => photosOf(entries));
  const renderCaption = ({ entry }: DiaryPhoto): ReactElement => {
    const job = jobOf(entry, entries);
    return (
      <>
        <Text variant="heading" color="page" numberOfLines={2} testID="excerpt">
          {jobPlace(job, view, t)}
        </Text>
        <Text variant="caption" color="bar-label">
          {dotted(formats.date(entry.at), !isNote(entry) && entryTitle(wholeOf(job), t, formats))}
        </Text>
        {entry.notes ? (
          <Text variant="label" color="page" numberOfLines={3} testID="excerpt" className="pt-1 !font-normal">
            {entry.notes}
          </Text>
        ) : null}
      </>
    );
  };
  return (
    <PhotoViewer
      photos={photos}
      startAt={photos.findIndex(({ key }) => key === photoKey)}
      renderCaption={renderCaption}
      onClose={onClose}
    />
  );
}
