/** What a column's cells look like. */
export type Contents = 'date' | 'time' | 'number' | 'text' | 'any';

interface RoleRules {
  holds: Contents;
  /** The likeliest first. Case, accents, plurals, units and small words such as "of" do not count. */
  headings: string;
}

/** What a column can mean. A heading that two roles share goes to the first whose contents fit. */
export const ROLES = {
  date: {
    holds: 'date',
    headings: 'date, day, jour, when, quand, timestamp, date time, date heure, horodateur',
  },
  plot: {
    holds: 'any',
    headings:
      'bed, planche, plot, parcelle, garden bed, raised bed, field, champ, location, emplacement, lieu, carré, ' +
      'bac, butte, where, où, garden, jardin, potager, serre, zone',
  },
  species: {
    holds: 'text',
    headings:
      'crop, culture, species, espèce, vegetable, légume, veg, veggie, plant, plante, produce, fruit, crop type, ' +
      'plant type, fruit légume',
  },
  variety: { holds: 'any', headings: 'variety, varieties, variété, cultivar' },
  type: {
    holds: 'text',
    headings:
      'operation, intervention, activity, activité, action, task, tâche, job, work, travail, travaux, log type, ' +
      'type intervention, type opération, type travail, activity type, work type, type work, type',
  },
  quantity: { holds: 'number', headings: 'quantity, quantité, qty, qté, amount, volume, dose' },
  unit: { holds: 'text', headings: 'unit, unité, uom, measure, mesure, unit measure, planted from' },
  weight: {
    holds: 'number',
    headings: 'weight, poids, wt, masse, weight quantity, net weight, poids net, si weight',
  },
  weightUnit: { holds: 'text', headings: 'weight unit, unité poids' },
  ounces: { holds: 'number', headings: '' },
  count: { holds: 'number', headings: 'count, number, nombre, nb' },
  harvest: {
    holds: 'number',
    headings:
      'harvest, récolte, harvested, picked, yield, harvest weight, harvest amount, harvest quantity, ' +
      'amount harvested, quantity harvested, weight harvested, quantité récoltée, qté récoltée, poids récolté',
  },
  cropHarvest: { holds: 'number', headings: '' },
  water: { holds: 'number', headings: 'water, watering, watered, water used, irrigation, eau, arrosage' },
  sown: {
    holds: 'number',
    headings: 'sown, planted, number sown, number planted, quantity sown, semis, quantité semée, nombre semé',
  },
  labour: {
    holds: 'number',
    headings:
      'labour, labor, duration, durée, temps, temps passé, temps travail, main œuvre, time spent, travail, work, ' +
      'worked, time',
  },
  cost: { holds: 'number', headings: 'cost, coût, expense, dépense, spent, paid, frais, achat' },
  value: {
    holds: 'number',
    headings: 'value, valeur, sales, vente, revenue, income, recette, chiffre affaires',
  },
  price: { holds: 'number', headings: 'unit price, price each, price per unit, prix unitaire, pu' },
  pricePerKg: {
    holds: 'number',
    headings: 'price per kg, price kg, prix au kg, prix par kg, prix kg, prix au kilo',
  },
  money: { holds: 'number', headings: 'price, prix, montant, €, eur, euro' },
  product: {
    holds: 'any',
    headings:
      'product, produit, product used, produit utilisé, nom commercial, input, intrant, material, fertiliser, fertilizer, engrais',
  },
  notes: {
    holds: 'any',
    headings: 'notes, remarks, remarques, comments, commentaires, observations, description, details, memo',
  },
  time: { holds: 'time', headings: 'time, heure, time day' },
  sownOn: {
    holds: 'date',
    headings: 'sown, date sown, sowing date, sow date, sowing, seeding date, date semis, semis, semé',
  },
  plantedOn: {
    holds: 'date',
    headings:
      'planted, planted out, date planted, planting date, transplanted, transplant date, date plantation, ' +
      'plantation, planté, repiquage',
  },
  harvestedOn: {
    holds: 'date',
    headings:
      'harvest date, date harvested, date harvest, harvested, picked, date picked, date récolte, harvest, récolte',
  },
  finishedOn: { holds: 'date', headings: 'finished, date finished, end date, date fin, fin' },
  done: { holds: 'text', headings: 'status, statut, état, done, fait' },
  area: { holds: 'number', headings: 'area, surface, superficie' },
  block: { holds: 'any', headings: 'block, bloc, îlot' },
  authorisationNumber: { holds: 'any', headings: 'amm, mapp, authorisation, authorization, autorisation' },
  target: { holds: 'text', headings: 'target, cible, pest, ravageur' },
  waitDays: { holds: 'number', headings: 'dar, délai avant récolte, harvest interval, phi' },
  growthStage: { holds: 'any', headings: 'growth stage, stage, stade, bbch' },
} satisfies Record<string, RoleRules>;

export type CommonRole = keyof typeof ROLES;
export const COMMON_ROLES = Object.keys(ROLES) as CommonRole[];

/** Those that only the app's own export has. */
export const EXPORT_ROLES = [
  'entryId',
  'plotId',
  'cropId',
  'cropIds',
  'jobId',
  'measure',
  'status',
  'expectedYield',
  'eppoCode',
  'earlierPlaces',
  'latitude',
  'longitude',
  'soilNotes',
  'outline',
  'archivedOn',
  'earlierAreas',
] as const;

export type Role = CommonRole | (typeof EXPORT_ROLES)[number];

export const DATE_ROLES = ['date', 'harvestedOn', 'sownOn', 'plantedOn'] as const;

/** Whether several columns can have the role. */
export const isShared = (role: Role): boolean => role === 'notes' || role === 'cropHarvest';
