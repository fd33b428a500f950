import { loadLocationTable, projectPlace, projectZip } from './locationTable.js';
import { searchPlaces } from './placeSearch.js';

const MAX_RESULT_COUNT = 8;
const ZIP_LENGTH = 5;

const COUNTRY_SUFFIX = /[\s,]+(u\.?s\.?a?|united states( of america)?)[\s.]*$/i;
const TRAILING_DIGITS = /[\d\s.,-]+$/;

/** Captures the ZIP of the last run of 5 to 9 digits. An earlier run is a house number. */
const LAST_ZIP = /.*(?<!\d)(\d{5})\d{0,4}(?!\d)/s;
const ZIP_PREFIX = /^\d{1,4}$/;

/** Returns the rows of `zips` for the ZIP in `text`, or for an unfinished ZIP typed on its own. */
function searchZips(zips, text) {
  const digits = LAST_ZIP.exec(text)?.[1] ?? ZIP_PREFIX.exec(text)?.[0];
  if (!digits) return [];
  const prefixMatches = zips.filter(([zip]) => zip.startsWith(digits));
  if (prefixMatches.length > 0) return prefixMatches.slice(0, MAX_RESULT_COUNT);

  const zeroPaddedZip = digits.padStart(ZIP_LENGTH, '0');
  return zips.filter(([zip]) => zip === zeroPaddedZip);
}

/** Resolves `query` to `{ locations }`. A known ZIP takes precedence over a name beside it. */
export async function searchLocations(_context, { query }) {
  const table = await loadLocationTable();
  const text = query.normalize('NFKC').replace(COUNTRY_SUFFIX, '');

  const zipRows = searchZips(table.zips, text);
  if (zipRows.length > 0) return { locations: zipRows.map(projectZip) };

  const placeRows = searchPlaces(table, text.replace(TRAILING_DIGITS, ''), MAX_RESULT_COUNT);
  return { locations: placeRows.map(projectPlace) };
}
