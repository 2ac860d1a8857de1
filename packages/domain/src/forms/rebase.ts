/** A stored version, as a form shows it. What differs from it is what the grower changed. */
export interface Origin<Typed> {
  values: Typed;
  /** The last version that the grower's changes build on. */
  lineage: string | null;
  /** A later version is being overruled, so `lineage` stays behind it and its device is told. */
  overrules?: boolean;
}

export interface Filled<Typed> {
  values: Typed;
  origin: Origin<Typed>;
}

/** Fields that only make sense together, such as a quantity and its unit. */
export type Linked<Typed> = readonly (readonly (keyof Typed)[])[];

export const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export function changedFields<Typed extends object>(from: Typed, to: Typed): (keyof Typed)[] {
  return (Object.keys(from) as (keyof Typed)[]).filter((field) => !isSame(from[field], to[field]));
}

/** Lays the grower's changes over the version now stored. Where both changed a field, the grower's stays. */
export function rebase<Typed extends object>(
  { values, origin }: Filled<Typed>,
  stored: Origin<Typed> & { deleted?: boolean },
  linked: Linked<Typed> = [],
): Filled<Typed> {
  const own = changedFields(origin.values, values).flatMap(
    (field) => linked.find((group) => group.includes(field)) ?? [field],
  );
  const merged = { ...stored.values, ...Object.fromEntries(own.map((field) => [field, values[field]])) };
  const theirs = changedFields(origin.values, stored.values);
  const overrules =
    origin.overrules ||
    stored.deleted ||
    changedFields(stored.values, merged).some((field) => theirs.includes(field));
  return {
    values: merged,
    origin: { values: stored.values, lineage: overrules ? origin.lineage : stored.lineage, overrules },
  };
}
