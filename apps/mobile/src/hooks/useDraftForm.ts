import { changedFields, rebase, type Filled, type Linked, type Origin } from '@farm/domain/forms/rebase';
import { NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { keepDraft } from '@/services/drafts';
import type { Draft } from '@/store/drafts';
import { store, useAccount } from '@/store/store';
import { useLeaveQuestion } from './useLeaveQuestion';
import { useTypedForm, type TypedForm } from './useTypedForm';

interface Options<Typed extends FieldValues, Read> {
  /** The same for each opening of the same form. */
  name: string;
  schema: z.ZodType<Read, Typed>;
  /** What the form holds before anything is typed. With `edited`, it is called again for each version. */
  start(): Typed;
  /** The record being edited, as it is stored now. Fields that the grower has not changed follow it. */
  edited?: { id: string; lineage?: string | null; deleted?: boolean };
  linked?: Linked<Typed>;
  /** True for a draft whose save went through just before the app was killed. */
  isSpent?(values: Typed): boolean;
  /** Brings a kept draft up to date before it is shown. */
  revive?(values: Typed): Typed;
  onDiscard?(values: Typed): void;
}

export interface DraftForm<Typed extends FieldValues, Read> extends TypedForm<Typed, Read> {
  /** To save `edited` with: a device whose change this form overrules is then told. */
  basedOn?: { lineage: string | null };
  /** The form as it would be kept now. */
  draft(): Draft;
  /** Set while the form shows a draft from an earlier run of the app. */
  discardRestored?(): void;
  /** Fills in defaults that became known after the form opened. They do not count as typed. */
  suggest(fields: Partial<Typed>): void;
  /** After a save or a delete: drops the draft, so that the screen can be left without a question. */
  close(): void;
}

function storedVersion<Typed extends FieldValues>({
  start,
  edited,
}: Options<Typed, unknown>): Origin<Typed> & { deleted?: boolean } {
  return { values: start(), lineage: edited?.lineage ?? null, deleted: edited?.deleted };
}

function restoredDraft<Typed extends FieldValues>(
  options: Options<Typed, unknown>,
): Filled<Typed> | undefined {
  const { name, edited, linked, isSpent, revive = (values) => values } = options;
  const kept = store.getState().drafts[name] as Partial<Filled<Typed>> | undefined;
  if (!kept?.values || isSpent?.(kept.values)) return undefined;
  const stored = storedVersion(options);
  // Another release may have kept more fields, or fewer.
  const fitted = (values: Typed): Typed =>
    Object.fromEntries(
      Object.entries(stored.values).map(([field, blank]) => [field, field in values ? values[field] : blank]),
    ) as Typed;
  const origin = kept.origin ?? { values: stored.values, lineage: null, overrules: true };
  const draft = { values: fitted(revive(kept.values)), origin: { ...origin, values: fitted(origin.values) } };
  return edited ? rebase(draft, stored, linked) : draft;
}

/** A form whose contents survive the app being killed, and another device's edit of the same record. */
export function useDraftForm<Typed extends FieldValues, Read>(
  options: Options<Typed, Read>,
): DraftForm<Typed, Read> {
  const { name, schema, edited, linked, onDiscard } = options;
  const { email } = useAccount();
  const route = use(NavigationRouteContext);
  const [restored, setRestored] = useState(() => restoredDraft(options));
  const [origin, setOrigin] = useState(() => restored?.origin ?? storedVersion(options));
  const form = useTypedForm(schema, restored?.values ?? origin.values);
  const changed = changedFields(origin.values, form.values).length > 0;
  const closed = useRef(false);

  const draft = (): Draft => ({
    values: form.getValues(),
    origin,
    route: route && ({ name: route.name, params: route.params } as Draft['route']),
  });
  const show = (filled: Filled<Typed>): void => {
    setOrigin(filled.origin);
    for (const field of changedFields(form.getValues(), filled.values) as (keyof Typed & string)[])
      form.field(field).onChange(filled.values[field]);
  };
  const close = (): void => {
    closed.current = true;
    keepDraft(email, name, undefined);
  };

  const followed = useRef(edited);
  const follow = useEffectEvent(() => {
    if (edited && edited !== followed.current)
      show(rebase({ values: form.getValues(), origin }, storedVersion(options), linked));
    followed.current = edited;
  });
  useEffect(() => follow(), [edited]);

  const keep = useEffectEvent(() => keepDraft(email, name, changed ? draft() : undefined));
  useEffect(() => void (closed.current || keep()), [form.values, origin, route]);

  useLeaveQuestion(
    () => changed && !closed.current,
    () => {
      close();
      onDiscard?.(form.values);
    },
  );

  return {
    ...form,
    basedOn: edited && { lineage: origin.lineage },
    draft,
    discardRestored:
      restored &&
      (() => {
        onDiscard?.(form.values);
        const stored = storedVersion(options);
        form.reset(stored.values);
        setOrigin(stored);
        setRestored(undefined);
      }),
    suggest: (fields) =>
      show({
        values: { ...form.getValues(), ...fields },
        origin: { ...origin, values: { ...origin.values, ...fields } },
      }),
    close,
  };
}
