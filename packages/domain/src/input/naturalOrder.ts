const collator = new Intl.Collator(undefined, { numeric: true });

type Named = { name: string; id?: string };

/** "Bed 2" comes before "Bed 10". */
export function byName(a: Named, b: Named): number {
  return collator.compare(a.name, b.name) || collator.compare(a.id ?? '', b.id ?? '');
}
