import { suggestFromLabel } from './labelSuggestions.js';
import { analyzeColors } from './photoColors.js';
import { recognizeText } from './recognizeText.js';

/** Returns `{ title, category, ageRange, colorName, isDark }`. A field without evidence is null. */
export async function analyzePhoto(imageBytes) {
  const [colors, lines] = await Promise.all([analyzeColors(imageBytes), recognizeText(imageBytes)]);
  return { ...suggestFromLabel(lines), ...colors };
}
