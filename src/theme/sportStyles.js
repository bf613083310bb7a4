import catalogue from './sports.json';

export const LISTED_SPORTS = catalogue.listed;

/** Returns the `color`, `icon`, `courtPath` and usual `durationMin` of a listed or custom sport. */
export function getSportStyle(sportName) {
  const key = sportName.trim().toLowerCase();
  return LISTED_SPORTS.find(sport => sport.name.toLowerCase() === key) ?? catalogue.custom;
}
