import { INTERVENTION_TYPES, type InterventionType } from '../../logbook/interventionTypes';
import { findWorkType, ownTypeNamed } from '../cells/workTypes';
import { phraseOf } from '../cells/words';
import type { Role } from '../columns/roles';
import { oncePerText } from '../pace';
import { startField } from './days';
import type { Field, SheetReader } from './sheetReader';

/** One entry that a row stands for. */
export interface Work {
  type: InterventionType;
  /** The column that holds its amount and is named after it: "Harvest (lb)", "Tomatoes". */
  column?: Field;
  /** The grower's word for it, where that says more than the type: "Weeding". */
  word?: string;
}

const TYPE_OF: { [R in Role]?: InterventionType } = {
  harvest: 'harvest',
  cropHarvest: 'harvest',
  water: 'watering',
  sown: 'sowing',
};
const NOTHING = /^(0+([.,]0*)?\D*)?$/;

/** Finds what a row did, from its type, or else from the columns that it fills. The first work is the main one. */
export function workReader(reader: SheetReader): () => Work[] {
  const { field, sheet } = reader;
  const named = reader.fields.flatMap((column) => {
    const type = TYPE_OF[column.role];
    return type ? { type, column } : [];
  });
  const meaningOf = oncePerText((word) => ({
    type: findWorkType(word),
    key: `work:${phraseOf(word)}`,
    saysMore: !ownTypeNamed(word) && sheet.source !== 'farmOs',
  }));

  function ask(key: string, word?: string): InterventionType | undefined {
    const answer = reader.ask(key, { kind: 'type', sheet: sheet.name, word });
    const type = INTERVENTION_TYPES.find((known) => known === answer);
    return answer && !type ? reader.fail({ reason: 'leftOut' }, field.type) : type;
  }

  function impliedType(): InterventionType | undefined {
    if (reader.text(field.harvestedOn)) return 'harvest';
    if (reader.text(field.authorisationNumber)) return 'treatment';
    if (startField(reader) && !reader.text(field.date)) return 'sowing';
    const isOfOneType = !field.type && named.every(({ type }) => type === named[0]?.type);
    const only = isOfOneType && (named[0]?.type ?? (field.harvestedOn && 'harvest'));
    return only || ask(`type:${reader.key}`);
  }

  return () => {
    const filled: Work[] = named.filter(({ column }) => !NOTHING.test(reader.text(column)));
    const word = reader.text(field.type);
    if (!word && filled.length > 0) return filled;
    const meaning = word ? meaningOf(word) : undefined;
    const type = meaning ? (meaning.type ?? ask(meaning.key, word)) : impliedType();
    if (!type) return [];
    const main = filled.find((work) => work.type === type);
    return [
      { ...main, type, word: meaning?.saysMore ? word : undefined },
      ...filled.filter((work) => work !== main),
    ];
  };
}
