import { NO_AMOUNT, type TypedAmount } from '@farm/domain/forms/entryAmount';
import { cropsForType, withObviousCrops } from '@farm/domain/forms/entryCrops';
import {
  entryIdOn,
  LINKED_ENTRY_FIELDS,
  upgradedEntryDraft,
  type TypedEntry,
} from '@farm/domain/forms/entryForm';
import { withHabits, type ShownEntry } from '@farm/domain/forms/entryHabits';
import { sownBy, workFormSchema, type LoggedWork } from '@farm/domain/forms/workForm';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import { jobOf } from '@farm/domain/logbook/jobs';
import type { Intervention } from '@farm/domain/logbook/records';
import type { LogbookView } from '@farm/sync';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { useFormContext } from '@/hooks/useFormContext';
import { useLogbook, useLogbookPart } from '@/hooks/useLogbook';
import { usePhotoPicker, type PhotoPicker } from '@/hooks/usePhotoPicker';
import type { ScreenParams } from '@/navigation/routes';
import { photoFiles } from '@/services/photos/photoFiles';
import { useAccount } from '@/store/store';
import { draftNameOf, ownEntryId, startEntry } from './startEntry';

export interface EntryForm {
  form: DraftForm<TypedEntry, LoggedWork>;
  shown: ShownEntry;
  view: LogbookView;
  /** The entries being edited, from the one that was opened. A new entry has none. */
  stored: readonly Intervention[];
  openedAt: string;
  photos: PhotoPicker;
  set(fields: Partial<TypedEntry>): void;
  chooseType(type: InterventionType): void;
  choosePlots(plotIds: string[]): void;
  choosePhotos(keys: string[]): void;
}

export interface EntryProps {
  entry: EntryForm;
}

/** The entry form's contents: what it opens with, its draft and its photos. */
export function useEntryForm(opening: ScreenParams['EntryForm'] = {}): EntryForm {
  const { email } = useAccount();
  const logbook = useLogbook();
  const context = useFormContext();
  const [ownId] = useState(() => ownEntryId(opening, logbook));
  const [openedAt] = useState(() => new Date(context.now()).toISOString());
  const opened = useLogbookPart(() => logbook.find('interventions', ownId ?? ''));
  // Other entries are followed only for a job, so that a save does not draw the form again on the way out.
  const entries = useLogbookPart(() => (opened?.jobId ? logbook.view().interventions : undefined));
  const job = useMemo(() => opened && jobOf(opened, entries ?? []), [opened, entries]);
  // A new object whenever any entry of the job may have changed, which is how the form knows to follow.
  const edited = useMemo(() => job && { ...job[0] }, [job]);
  useLogbookPart(() => logbook.view().complete);
  const plots = useLogbookPart(() => logbook.view().plots);
  useLogbookPart(() => logbook.view().crops);
  const view = logbook.view();

  const name = draftNameOf(opening);
  const start = (): TypedEntry => startEntry(opening, ownId, logbook, { mark: context.mark, at: openedAt });
  const savedAs = (typed: TypedEntry): Intervention[] =>
    typed.plotIds.flatMap((id) => logbook.find('interventions', entryIdOn(id, typed)) ?? []);
  const dropUnsavedPhotos = (keys: string[], typed: TypedEntry): void => {
    const stored = [...(job ?? []), ...savedAs(typed)].flatMap((entry) => entry?.photoKeys ?? []);
    for (const key of keys) if (!stored.includes(key)) void photoFiles.remove(email, key);
  };
  const form = useDraftForm({
    name,
    schema: workFormSchema(context, view, job),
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

  const set = (fields: Partial<TypedEntry>): void => {
    for (const [field, value] of Object.entries(fields))
      form.field(field as keyof TypedEntry).onChange(value);
  };

  // An amount belongs to its type: 200 l are not 200 kg. It is back if its type is chosen again.
  const amounts = useRef<Partial<Record<InterventionType, Omit<TypedAmount, 'type'>>>>({});
  const chooseType = (type: InterventionType): void => {
    const typed = form.getValues();
    const { quantity, unit, size, price, isPriceByKg } = typed;
    amounts.current[typed.type] = { quantity, unit, size, price, isPriceByKg };
    const isGiven = job ?? opening.cropId ?? opening.taskId;
    const cropIds = isGiven ? typed.cropIds : cropsForType(typed, type, view.crops);
    set({ type, cropIds, ...(amounts.current[type] ?? NO_AMOUNT) });
  };

  const choosePlots = (plotIds: string[]): void => {
    const typed = form.getValues();
    // A crop that this sowing started follows it to other plots.
    const where = {
      plotIds,
      ...(job && typed.type === 'sowing' && !typed.species && sownBy(job, view.crops)),
    };
    set({ ...where, cropIds: withObviousCrops({ ...typed, ...where }, view.crops, job) });
  };

  return {
    form,
    shown: withHabits(form.values, view, context.mark),
    view,
    stored: job ?? [],
    openedAt,
    set,
    chooseType,
    choosePlots,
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
