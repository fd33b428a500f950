/**
 * Returns the table that scripts/generateLocationTable.mjs writes:
 * - `states`: `[key, code]` rows
 * - `places`: `[key, name, state, lat, lng]` rows, largest place first
 * - `zips`: `[zip, name, state, lat, lng]` rows, in ascending order
 */
export async function loadLocationTable() {
  const { default: table } = await import('./locationTable.json', { with: { type: 'json' } });
  return table;
}

/** Projects a `places` or `zips` row as a location without a ZIP. */
export function projectPlace([, name, state, lat, lng]) {
  return { name, state, lat, lng, zip: null };
}

export function projectZip(row) {
  return { ...projectPlace(row), zip: row[0] };
}
