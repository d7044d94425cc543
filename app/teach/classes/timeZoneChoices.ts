import type { Choice } from '@/components/ui';

// A phone can also report a bare offset such as GMT+03:00, which follows no city's clock.
const CITY_ZONE = /^[A-Z][a-z]{3,}\/(?:.+\/)?(.+)$/;

/** The cities that have a name in the app's language, then the other zones under their own. */
export function timeZoneChoices(
  cities: Record<string, string>,
  otherZones: (string | null | undefined)[],
): Choice<string>[] {
  const labels = { ...cities };
  for (const other of otherZones) {
    const [zone, city] = other?.match(CITY_ZONE) ?? [];
    if (zone && city) labels[zone] ??= city.replaceAll('_', ' ');
  }
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
