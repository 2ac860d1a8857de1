import { TZDate } from '@date-fns/tz';
import { toInstant } from '../../costs/periods';
import { tidy } from '../../input/typedNumber';
import { TYPE_RULES } from '../../logbook/interventionTypes';
import { lastMeasureSize, measureStem } from '../../logbook/measures';
import type { Intervention, Plot } from '../../logbook/records';
import { cropName, cropNames, exportedCropNames, type CropName } from '../cells/cropNames';
import { readTime } from '../cells/dates';
import { nameKey } from '../cells/words';
import { oncePerText } from '../pace';
import { sizeKey, type Doubt } from '../questions';
import { AmountReader, type Amounts } from './amounts';
import { startField, type When } from './days';
import { areaIn, type RowContext } from './listRows';
import { readMoney } from './money';
import { workReader, type Work } from './works';

/** What a row says of a crop. */
export interface NamedCrop extends CropName {
  exportedId?: string;
  sownOn?: string;
  finishedOn?: string;
  areaM2?: number | null;
}

/** An entry that still lacks its id and its crops' ids. */
export interface EntryRow {
  entry: Intervention;
  day: string;
  crops: NamedCrop[];
  /** What the row says, however it is spelled, and whatever a bunch is later said to weigh. */
  contents: string;
  exportedId: string;
}

const NOT_DONE =
  /^(pending|planned|to ?do|abandoned|cancell?ed|pr[eé]vue?|[aà] faire|annul[eé]e?|no|non|false|faux)$/i;
const NO_MONEY = { costEur: null, valueEur: null };

/** A row with no time is put at noon, which is that day in the zones around too. */
function instantOf({ day, time, offset }: When, timeZone?: string): string {
  if (time && offset) return toInstant(new Date(`${day}T${time}${offset}`));
  const [year = 0, month = 0, date = 0, hours = 0, minutes = 0] = `${day}-${time ?? '12:00'}`
    .split(/[-:]/)
    .map(Number);
  const parts = [year, month - 1, date, hours, minutes] as const;
  return toInstant(timeZone ? new TZDate(...parts, timeZone) : new Date(...parts));
}

/** Reads the rows of a sheet of entries. */
export class EntryReader {
  private readonly amounts: AmountReader;
  private readonly works: () => Work[];
  private readonly cropsNamed = oncePerText((cell) => oncePerText((variety) => cropNames(cell, variety)));
  private readonly cropOfHeading = oncePerText((heading) => [
    cropName(heading.replace(/\s*(?:[([].*|[_ ](?:en |in )?(?:k?g|lbs?|oz))$/i, ''), null),
  ]);
  private readonly soundCrops = new Set<string>();
  private readonly rememberedSizes = new Map<string, number | undefined>();
  private readonly folded = oncePerText(nameKey);

  constructor(private readonly context: RowContext) {
    this.amounts = new AmountReader(context.reader);
    this.works = workReader(context.reader);
  }

  /** All of the current row's entries, or none. */
  read(): EntryRow[] {
    const { reader, plots } = this.context;
    const { done, date, harvestedOn } = reader.field;
    if (NOT_DONE.test(reader.text(done))) reader.fail({ reason: 'notDone' }, done);
    if (!reader.text(date) && !reader.text(startField(reader)) && !reader.text(harvestedOn))
      reader.fail({ reason: 'noDate' });
    const when = this.context.dayIn(date);
    const plotName = plots.nameIn(reader);
    const rows = this.works().map((work, index) => this.entryOf(work, index === 0, when, plotName));
    return reader.isSound ? (rows as EntryRow[]) : [];
  }

  /** The row's cost, labour and unnamed amounts belong to its main work. */
  private entryOf(work: Work, isMain: boolean, dated?: When, plotName = ''): EntryRow | undefined {
    const { reader, plots, destination } = this.context;
    const { field } = reader;
    const { type, column } = work;
    const when = this.whenOf(work, dated);
    const crops = this.cropsOf(work);
    const columns = isMain ? [column, field.weight, field.quantity, field.count] : [column];
    const amounts = this.amounts.amounts(columns, type);
    const labourMin = (isMain && this.amounts.labourMin()) || amounts.labourMin;
    const quantity = amounts.quantity || (this.sized(amounts, work, crops) ?? amounts.quantity);
    const priced = { kg: amounts.unit === 'kg' ? quantity : null, units: amounts.pricedUnits };
    const money = isMain ? readMoney(reader, type, priced) : NO_MONEY;
    const details = this.detailsOf(work);
    const plot = reader.isSound ? plots.plotOf(reader, plotName) : undefined;
    if (!plot || !when) return undefined;

    const at = instantOf(when, destination.target.timeZone);
    const fields = { ...amounts, ...money, ...details, type, at, plotId: plot.id, quantity, labourMin };
    // As in the entry form, upkeep's minutes are both its labour and its quantity.
    if (amounts.unit === 'min' && reader.sheet.source !== 'ownExport') {
      fields.labourMin ||= Math.round(quantity ?? 0);
      fields.quantity = fields.labourMin || null;
    }
    this.checkCrops(crops, plot);
    const entry = destination.record('interventions', fields, reader);
    if (!entry) return undefined;
    const contents = [
      when.day + (when.time ?? ''),
      type[0],
      this.folded(plotName === plot.id ? plot.name : plotName),
      crops.map(({ key }) => key),
      amounts.quantity || `${amounts.count ?? ''}${measureStem(amounts.measure ?? '')}`,
      entry.labourMin || '',
      entry.costEur,
      this.folded([entry.product, entry.notes].join('')),
    ].join('|');
    return { entry, day: when.day, crops, contents, exportedId: reader.text(field.entryId) };
  }

  private whenOf({ type }: Work, dated: When | undefined): When | undefined {
    const { reader, dayIn } = this.context;
    const { harvestedOn, time } = reader.field;
    const when =
      dayIn(type === 'sowing' ? startField(reader) : type === 'harvest' ? harvestedOn : undefined) ?? dated;
    if (!when) return reader.isSound ? reader.fail({ reason: 'noDate' }) : undefined;
    if (!reader.text(time)) return when;
    return { ...when, time: readTime(reader.text(time)) ?? reader.fail({ reason: 'notATime' }, time) };
  }

  private cropsOf({ column }: Work): NamedCrop[] {
    const { reader, dayIn } = this.context;
    const { field } = reader;
    if (column?.role === 'cropHarvest') return this.cropOfHeading(column.name);
    const cell = reader.text(field.species);
    if (!cell) return [];
    const ids = reader.text(field.cropIds).match(/\S+/g);
    if (ids)
      return exportedCropNames(cell, ids.length).map((crop, index) => ({ ...crop, exportedId: ids[index] }));
    const crops = this.cropsNamed(cell)(reader.text(field.variety));
    const start = startField(reader);
    if (!start && !field.finishedOn && !field.area) return crops;
    const facts = {
      sownOn: dayIn(start)?.day,
      finishedOn: dayIn(field.finishedOn)?.day,
      areaM2: areaIn(reader),
    };
    return crops.map((crop) => ({ ...crop, ...facts }));
  }

  /** Crops are made later, from many rows, so what a row says of one is checked while its line is known. */
  private checkCrops(crops: readonly NamedCrop[], plot: Plot): void {
    const { reader, destination } = this.context;
    for (const crop of crops) {
      const said = Object.values(crop).join();
      const fields = { ...crop, plotId: plot.id, status: 'growing' };
      if (!this.soundCrops.has(said) && destination.record('crops', fields, reader))
        this.soundCrops.add(said);
    }
  }

  private detailsOf({ word }: Work): Partial<Intervention> {
    const { reader, destination } = this.context;
    const { field, fields } = reader;
    const jobId = reader.text(field.jobId);
    const notes = fields.map((column) => column.role === 'notes' && reader.text(column));
    return {
      product: reader.text(field.product) || null,
      notes: [word, ...notes].filter(Boolean).join('\n') || null,
      jobId: jobId ? destination.idFor('interventions', `job ${jobId}`) : null,
      authorisationNumber: reader.text(field.authorisationNumber) || null,
      target: reader.text(field.target) || null,
      waitDays: reader.number(field.waitDays, reader.text(field.waitDays).replace(/\s*[dj][a-z]*$/i, '')),
      growthStage: reader.text(field.growthStage) || null,
    };
  }

  /** A harvest needs its kg and a watering its litres, so a bunch or a can needs its size. */
  private sized({ count, measure }: Amounts, { type }: Work, crops: readonly CropName[]): number | undefined {
    const { needsQuantity, units } = TYPE_RULES[type];
    if (!needsQuantity || !count || !measure) return undefined;
    const { reader, destination } = this.context;
    const species = type === 'harvest' && crops.length === 1 ? crops.map((crop) => crop.species) : [];
    const [unit] = units;
    const [key, ownKey] = [sizeKey(measure, unit), sizeKey(measure, unit, species[0])];
    if (!this.rememberedSizes.has(ownKey))
      this.rememberedSizes.set(
        ownKey,
        lastMeasureSize(destination.target.records, { type, species }, measure),
      );

    let size = this.rememberedSizes.get(ownKey);
    const doubt: Doubt = { kind: 'size', measure, unit, species };
    if (!size && reader.answers[ownKey]) reader.note(key, doubt);
    size ??= Number(reader.answers[ownKey] || reader.ask(key, doubt));
    return size ? tidy(count * size) : undefined;
  }
}
