import { INTERVENTION_TYPES, type InterventionType } from '../../logbook/interventionTypes';
import { keyFinder, plainWords } from './words';

const WORDS: Record<InterventionType, string> = {
  sowing:
    'sowing sow sown sowed seeding seeded planting planted transplant transplanting transplanted ' +
    'semis semé semer plantation planté planter repiquage repiqué repiquer',
  harvest: 'harvest harvested harvesting pick picked picking récolte récolter cueillette cueilli vendange',
  watering: 'watering water watered irrigation irrigate irrigated arrosage arrosé arroser',
  fertilising:
    'fertilising fertilizing fertilise fertilize fertilised fertilized fertiliser fertilizer fertilization feed ' +
    'feeding fed manure compost amendment fertilisation engrais fumure fumier amendement',
  treatment: 'treatment treat treated spray sprayed spraying traitement traité traiter pulvérisation',
  upkeep:
    'upkeep maintenance weed weeding weeded hoe hoeing hoed prune pruning pruned mulch mulching mulched thinning ' +
    'thinned staking mowing digging tillage entretien désherbage désherber binage sarclage taille paillage ' +
    'éclaircissage tuteurage buttage tonte bêchage',
};

const BY_WORD = new Map(
  INTERVENTION_TYPES.flatMap((type) => plainWords(WORDS[type]).map((word) => [word, type] as const)),
);

export const ownTypeNamed = keyFinder((texts) => texts.types);

/** The type that a grower's words name. Two types at once are no answer. */
export function findWorkType(cell: string): InterventionType | undefined {
  const types = new Set(plainWords(cell).flatMap((word) => BY_WORD.get(word) ?? []));
  return types.size === 1 ? [...types][0] : undefined;
}
