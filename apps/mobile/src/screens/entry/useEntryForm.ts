import {
  entryFormSchema,
  entryIdOn,
  LINKED_ENTRY_FIELDS,
  upgradedEntryDraft,
  type TypedEntry,
} from '@farm/domain/forms/entryForm';
import type { Intervention } from '@farm/domain/logbook/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { usePhotoPicker, type PhotoPicker } from '@/hooks/usePhotoPicker';
import type { ScreenParams } from '@/navigation/routes';
import { photoFiles } from '@/services/photos/photoFiles';
import { useAccount } from '@/store/store';
import { draftNameOf, ownEntryId, startEntry } from './startEntry';

interface EntryForm {
  form: DraftForm<TypedEntry, Intervention[]>;
  edited?: Intervention;
  photos: PhotoPicker;
  choosePhotos(keys: string[]): void;
}

/** The entry form's contents: what it opens with, its draft and its photos. */
export function useEntryForm(opening: ScreenParams['EntryForm'] = {}): EntryForm {
  const { email } = useAccount();
  const logbook = useLogbook();
  const context = useFormContext();
  const [ownId] = useState(() => ownEntryId(opening, logbook));
  const edited = useLogbookPart(() => logbook.find('interventions', ownId ?? ''));
  // Other entries are not followed, so that a save does not draw the form again on the way out.
  const plots = useLogbookPart(() => logbook.view().plots);
  useLogbookPart(() => logbook.view().crops);

  const name = draftNameOf(opening);
  const start = (): TypedEntry => startEntry(opening, ownId, logbook, context);
  const savedAs = (typed: TypedEntry): Intervention[] =>
    typed.plotIds.flatMap((id) => logbook.find('interventions', entryIdOn(id, typed)) ?? []);
  const dropUnsavedPhotos = (keys: string[], typed: TypedEntry): void => {
    const stored = [edited, ...savedAs(typed)].flatMap((entry) => entry?.photoKeys ?? []);
    for (const key of keys) if (!stored.includes(key)) void photoFiles.remove(email, key);
  };
  const form = useDraftForm({
    name,
    schema: entryFormSchema(context, logbook.view(), edited),
    start,
    edited,
    linked: LINKED_ENTRY_FIELDS,
    isSpent: (draft) =>
      !draft.keepsId && draft.plotIds.length > 0 && savedAs(draft).length === draft.plotIds.length,
    // A task may have been ticked and reopened since the draft was kept.
    revive: (draft) => ({ ...upgradedEntryDraft(draft), id: ownId ?? draft.id }),
    onDiscard: (typed) => dropUnsavedPhotos(typed.photoKeys, typed),
  });

  // On a new phone the form can open before the plots have arrived.
  const suggestPlot = useEffectEvent(() => {
    if (form.values.plotIds.length > 0) return;
    const { plotIds, cropIds } = start();
    form.suggest({ plotIds, cropIds });
  });
  const hasPlots = plots.length > 0;
  useEffect(() => void (hasPlots && suggestPlot()), [hasPlots]);

  return {
    form,
    edited,
    photos: usePhotoPicker(form, name),
    choosePhotos: (keys) => {
      dropUnsavedPhotos(
        form.values.photoKeys.filter((key) => !keys.includes(key)),
        form.values,
      );
      form.field('photoKeys').onChange(keys);
    },
  };
}
