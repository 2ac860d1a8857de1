import { z } from 'zod';
import { report } from '../input/problems';
import { blockKey, blockNamed, isInUse } from '../logbook/blocks';
import { plotSchema, type Plot } from '../logbook/records';
import { areaIn } from './areaIn';
import type { FormContext } from './formContext';
import { readAs } from './readAs';

export interface TypedBlock {
  name: string;
  plotIds: string[];
  /** Of each plot that has no outline. Left blank, each keeps its own. */
  areaM2: string;
}

export function plotsOfBlock(name: string, plots: readonly Plot[]): Plot[] {
  return plots.filter((plot) => blockKey(plot.block) === blockKey(name));
}

export function typedBlock(name: string, plots: readonly Plot[]): TypedBlock {
  const plotIds = plotsOfBlock(name, plots)
    .filter(isInUse)
    .map((plot) => plot.id);
  return { name, plotIds, areaM2: '' };
}

/** Gives the plots that change. Archived ones follow a new name, and another block's name joins the two. */
export function blockFormSchema(
  { mark }: FormContext,
  name: string,
  plots: readonly Plot[],
): z.ZodType<Plot[], TypedBlock> {
  return z.custom<TypedBlock>().transform((typed, context) => {
    const members = new Set(plotsOfBlock(name, plots));
    const chosen = new Set(typed.plotIds);
    const block = blockNamed(
      typed.name,
      plots.filter((plot) => !members.has(plot)),
    );
    if (!block) report(context, ['name'], 'required');
    const areaM2 = areaIn(context, typed.areaM2, mark);
    const edit = (plot: Plot): Plot => {
      if (chosen.has(plot.id))
        return { ...plot, block, areaM2: plot.outline ? plot.areaM2 : (areaM2 ?? plot.areaM2) };
      return members.has(plot) ? { ...plot, block: isInUse(plot) ? null : block } : plot;
    };
    return plots.flatMap((plot) => {
      const edited = edit(plot);
      const isChanged = edited.block !== plot.block || edited.areaM2 !== plot.areaM2;
      return isChanged ? readAs(plotSchema, edited, context, { block: 'name' }) : [];
    });
  });
}
