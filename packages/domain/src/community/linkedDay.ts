import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { findRegion } from '../regions';

/** Others learn the day of an entry, as its author's region counts days, and not the hour. For the server. */
export function linkedDay(at: string, region: string | null): string {
  return format(new TZDate(at, findRegion(region)?.timeZone ?? 'UTC'), 'yyyy-MM-dd');
}
