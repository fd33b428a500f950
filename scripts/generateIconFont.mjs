/**
 * Writes a font and a glyph map with the Material Design Icons that the app uses. The complete set
 * would add its 1.3 MB font and the names of 7,000 glyphs to the app.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = new URL('../assets/fonts/', import.meta.url);
const FONT_URL = new URL(import.meta.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
const STYLESHEET_URL = new URL(import.meta.resolve('@mdi/font/css/materialdesignicons.css'));

const ICON_NAMES = ['baby-bottle-outline', 'baby-carriage', 'car-child-seat', 'cradle-outline'];

function getCodePoint(stylesheet, iconName) {
  const match = stylesheet.match(String.raw`\.mdi-${iconName}::before \{\s*content: "\\(\w+)"`);
  if (!match) throw new Error(`iconName "${iconName}" is not in @mdi/font`);
  return Number.parseInt(match[1], 16);
}

const stylesheet = await readFile(STYLESHEET_URL, 'utf8');
const glyphMap = Object.fromEntries(
  ICON_NAMES.map((iconName) => [iconName, getCodePoint(stylesheet, iconName)]),
);
const characters = String.fromCodePoint(...Object.values(glyphMap));
const font = await subsetFont(await readFile(FONT_URL), characters, { targetFormat: 'sfnt' });

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('gear-icons.ttf', OUTPUT_DIRECTORY), font);
await writeFile(new URL('gear-icons.json', OUTPUT_DIRECTORY), JSON.stringify(glyphMap));
