import { groupBy } from '../costs/sums';
import { fold } from '../input/fold';
import type { Plot } from '../logbook/records';
import { nameKey } from './cells/words';
import type { Destination } from './destination';
import { oncePerText } from './pace';
import type { SheetReader } from './rows/sheetReader';

/** What a plot that a sheet only names has, until the grower places it. */
const UNPLACED = { type: 'garden_bed', areaM2: 100, centerLat: 0, centerLon: 0 };

/** Matches the plots that rows name with the logbook's, and makes those that are missing. */
export class PlotBook {
  /** The new ones that a sheet of plots lists. */
  readonly listed = new Set<Plot>();
  /** The new ones that lack their position, with whether their area is known. */
  readonly unplaced = new Map<Plot, { hasArea: boolean }>();
  readonly byId: Map<string, Plot>;
  private readonly byName: Map<string, Plot[]>;
  private readonly idFor = oncePerText((key) => this.destination.idFor('plots', key));
  private readonly found = new Map<string, Plot>();
  private readonly exported = new Map<string, Plot>();

  constructor(private readonly destination: Destination) {
    const { plots } = destination.target.records;
    this.byId = new Map(plots.map((plot) => [plot.id, plot]));
    this.byName = groupBy(plots, ({ name }) => nameKey(name));
  }

  /** The name that a row gives its plot, or that of the plot which the grower chose for rows with none. */
  nameIn(reader: SheetReader): string | undefined {
    const sheet = reader.sheet.name;
    return reader.text(reader.field.plot) || reader.ask(`plot:${reader.key}`, { kind: 'plot', sheet });
  }

  ofExportedId(id: string): Plot | undefined {
    return this.exported.get(id) ?? this.byId.get(this.destination.idOfExported('plots', id));
  }

  /** `described` is what a sheet of plots says of it. */
  plotOf(reader: SheetReader, name: string, described?: Partial<Plot>): Plot | undefined {
    const exportedId = reader.text(reader.field.plotId);
    const block = reader.text(reader.field.block);
    const written = exportedId || `${block}\n${name}`;
    const plot =
      this.found.get(written) ?? this.byId.get(name) ?? this.find(reader, { name, block, ...described });
    if (!plot) return undefined;
    this.found.set(written, plot);
    if (exportedId) this.exported.set(exportedId, plot);
    if (described && !this.destination.holds(plot.id)) this.listed.add(plot);
    return plot;
  }

  private find(reader: SheetReader, fields: Partial<Plot> & Pick<Plot, 'name' | 'block'>): Plot | undefined {
    const exportedId = reader.text(reader.field.plotId);
    const [name, block] = [nameKey(fields.name), fold(fields.block ?? '')];
    // By its id, a plot of an earlier import is found even if it has been renamed.
    const id = exportedId
      ? this.destination.idOfExported('plots', exportedId)
      : this.idFor(`${block}|${name}`);
    if (this.byId.has(id)) return this.byId.get(id);

    const namesakes = (this.byName.get(name) ?? []).filter(
      (plot) =>
        (!block || !plot.block || fold(plot.block) === block) &&
        // An export tells its own namesakes apart by their ids.
        (!exportedId || this.destination.holds(plot.id)),
    );
    if (namesakes.length <= 1) return namesakes[0] ?? this.make(reader, { id, ...fields });
    const doubt = { kind: 'plot', sheet: reader.sheet.name, namesakes } as const;
    const chosen = reader.ask(`namesake:${block}|${name}`, doubt);
    return chosen ? (this.byId.get(chosen) ?? reader.fail({ problem: 'choosePlot' })) : undefined;
  }

  private make(reader: SheetReader, fields: Partial<Plot>): Plot | undefined {
    const plot = this.destination.record('plots', { ...UNPLACED, ...fields }, reader);
    if (!plot) return undefined;
    const name = nameKey(plot.name);
    this.byId.set(plot.id, plot);
    this.byName.set(name, [...(this.byName.get(name) ?? []), plot]);
    if (fields.centerLat === undefined) this.unplaced.set(plot, { hasArea: fields.areaM2 !== undefined });
    return plot;
  }
}
