import type { Coordinates } from '@farm/domain/coordinates';
import { EARTH_RADIUS_KM, reachOf } from '@farm/domain/places/distance';
import { between, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The rows within a circle. The box around it comes first, so that an index on (lat, lon) serves. */
export function isWithin(
  { lat, lon }: Record<keyof Coordinates, SQLWrapper>,
  centre: Coordinates,
  radiusKm: number,
): SQL {
  const reach = reachOf(centre, radiusKm);
  const crossesDateLine = Math.abs(centre.lon) + reach.lon > 180;
  return sql`(${between(lat, centre.lat - reach.lat, centre.lat + reach.lat)}
    and ${crossesDateLine ? sql`true` : between(lon, centre.lon - reach.lon, centre.lon + reach.lon)}
    and sind(${lat}) * sind(${centre.lat}) + cosd(${lat}) * cosd(${centre.lat}) * cosd(${lon} - ${centre.lon})
      >= ${Math.cos(radiusKm / EARTH_RADIUS_KM)})`;
}
