import emojiSet from '@iconify-json/fluent-emoji/icons.json' with { type: 'json' };

/** Returns the SVG document of the Fluent emoji `emojiName`, `sizePx` wide and high. */
export function getEmojiSvg(emojiName, sizePx) {
  const emoji = emojiSet.icons[emojiName];
  if (!emoji) {
    throw new Error(`emojiName "${emojiName}" is not in @iconify-json/fluent-emoji`);
  }
  const viewBox = `0 0 ${emojiSet.width} ${emojiSet.height}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${emoji.body}</svg>`;
}
