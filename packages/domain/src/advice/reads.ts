import type { InterventionType } from '../logbook/interventionTypes';
import type { Records } from '../logbook/resources';

/** What a rule reads of the logbook, besides the plots. It is given this and nothing else. */
export interface Reads {
  /** The crops that are in the ground. */
  crops?: true;
  /** Entries of one type, newest first. */
  entries?: {
    type: InterventionType;
    withinMs: number;
    latestPerPlot?: number;
    /** With the crops that they name, whatever their status. Without it, `cropIds` is empty. */
    withCrops?: true;
  };
  /** Open tasks of these types, due from yesterday on. */
  tasks?: InterventionType[];
}

export type RuleRecords = Pick<Records, 'crops' | 'interventions' | 'tasks'>;
