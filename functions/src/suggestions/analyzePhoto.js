import { suggestFromLabel } from './labelSuggestions.js';
import { analyzeColors } from './photoColors.js';
import { recognizeText } from './recognizeText.js';

/** Returns `{ title, category, ageRange, colorName, isDark }`. A field without evidence is null. */
export async function analyzePhoto(imageBytes) {
  const { colorName, isDark } = await analyzeColors(imageBytes);
  const labelFields = suggestFromLabel(await recognizeText(imageBytes));

  // In a close-up of a label, white is the color of the label and not of the item.
  const isLabelColor = colorName === 'white' && Object.values(labelFields).some(Boolean);
  return { ...labelFields, colorName: isLabelColor ? null : colorName, isDark };
}
