const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Wraps right-to-left `text` in Unicode isolates, so that it cannot reorder a sentence. */
export function isolateDirection(text) {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Joins the truthy `parts` with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).map(isolateDirection).join(' · ');
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatNames(names, { maxNameCount = 4 } = {}) {
  const parts = names.map(isolateDirection);
  if (parts.length > maxNameCount) {
    const otherCount = parts.splice(maxNameCount - 1).length;
    parts.push(`${otherCount} others`);
  }
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

export function formatDistance(distanceMeters) {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${(distanceMeters / 1000).toFixed(distanceMeters < 10000 ? 1 : 0)} km`;
}
