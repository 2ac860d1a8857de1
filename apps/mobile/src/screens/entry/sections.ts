import type { ShownEntry } from '@farm/domain/forms/entryHabits';
import type { InterventionType } from '@farm/domain/logbook/interventionTypes';
import type { Intervention } from '@farm/domain/logbook/records';

/** The parts of the form below the plot and its crops, with the fields that each one holds. */
const SECTION_FIELDS = {
  quantity: [],
  price: [],
  lastPick: [],
  treatment: ['authorisationNumber', 'target', 'waitDays', 'growthStage'],
  product: ['product'],
  cost: ['costEur'],
  labour: ['labourMin'],
  when: ['at'],
  photos: ['photoKeys'],
  notes: ['notes'],
  share: ['share'],
} satisfies Record<string, (keyof ShownEntry)[]>;
export type Section = keyof typeof SECTION_FIELDS;

const OWN: Record<InterventionType, Section[]> = {
  sowing: ['quantity', 'cost'],
  harvest: ['quantity', 'price', 'lastPick'],
  watering: ['quantity', 'cost'],
  fertilising: ['product', 'quantity', 'cost'],
  treatment: ['product', 'quantity', 'cost'],
  upkeep: ['labour', 'cost'],
};
const OF_ANY_TYPE: Section[] = ['labour', 'when', 'cost', 'product', 'photos', 'notes', 'share'];

export function sectionsOf(type: InterventionType): Section[] {
  return [...new Set([...OWN[type], ...(type === 'treatment' ? [type] : []), ...OF_ANY_TYPE])];
}

interface Reasons {
  isPro: boolean;
  /** The latest entry of the type. */
  last?: Intervention;
  /** The fields that are wrong. */
  errors: object;
  /** The time of opening, which needs no showing. */
  openedAt: string;
  isAddingPhotos: boolean;
}

/** The type's own sections, those that hold something or are wrong, and labour or cost for a grower who counts them. */
export function sectionsInView(
  shown: ShownEntry,
  { isPro, last, errors, openedAt, isAddingPhotos }: Reasons,
): Section[] {
  const wanted: Partial<Record<Section, unknown>> = {
    treatment: isPro,
    labour: last?.labourMin,
    cost: last?.costEur,
    photos: isAddingPhotos,
  };
  const matters = (field: keyof ShownEntry): boolean =>
    field in errors || !['', openedAt].includes(String(shown[field] ?? ''));
  return sectionsOf(shown.type).filter(
    (section) =>
      OWN[shown.type].includes(section) || wanted[section] || SECTION_FIELDS[section].some(matters),
  );
}
