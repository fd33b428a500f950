import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { emulatePhone, PHONES, setFontScale } from '../preview/previewBrowser.mjs';
import { scrollToText } from './sceneActions.mjs';

export const DEFAULT_VARIANTS = [
  { name: 'light', colorScheme: 'light', phone: PHONES.regular },
  { name: 'dark', colorScheme: 'dark', phone: PHONES.regular },
  { name: 'small', colorScheme: 'light', phone: PHONES.small },
];

export const LARGE_TEXT_VARIANT = { ...DEFAULT_VARIANTS[0], name: 'large-text', fontScale: 2 };

/** Long enough for a sheet or a photo to finish its animation. */
const ANIMATION_WAIT_MS = 900;
const OVERVIEW_COLUMN_WIDTH_PX = 400;

async function applyVariant(page, { colorScheme, phone, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await emulatePhone(page, phone);
  await setFontScale(page, fontScale);
}

/** Runs in the page. */
function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > window.innerHeight || left > window.innerWidth;
  });
}

/** Runs in the page. To reach a control, Playwright can scroll a clipped view, which a phone cannot. */
function resetClippedViews() {
  for (const element of document.querySelectorAll('body, div')) {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
  window.scrollTo(0, 0);
}

/** Runs in the page. Describes each control that has no name or a side under 44 points. */
function findInaccessibleControls() {
  const selector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
    .map((control) => ({
      name: control.getAttribute('aria-label') ?? control.textContent.trim(),
      side: Math.min(control.offsetWidth, control.offsetHeight),
    }))
    .filter(({ name, side }) => !name || side < 44)
    .map(({ name, side }) => `control "${name}" has no name or a side of ${side} points`);
}

/**
 * Writes the current state of `page` to `{basePath}.{variant}.png` for each of `variants`, and all
 * of them side by side to `{basePath}.png`. Each variant scrolls to `anchorText`, if given.
 * Returns the accessibility problems of that state.
 */
export async function captureVariants(page, basePath, { variants, anchorText }) {
  await mkdir(path.dirname(basePath), { recursive: true });
  const images = [];
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.waitForFunction(areVisibleImagesLoaded);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    if (anchorText) await scrollToText(page, anchorText);
    await page.evaluate(resetClippedViews);
    images.push(await page.screenshot({ path: `${basePath}.${variant.name}.png` }));
  }
  const problems = await page.evaluate(findInaccessibleControls);
  await applyVariant(page, variants[0]);

  const join = { across: images.length, shim: 24, background: 'gray' };
  const overview = await sharp(images, { join }).png({ compressionLevel: 0 }).toBuffer();
  await sharp(overview)
    .resize(OVERVIEW_COLUMN_WIDTH_PX * images.length)
    .toFile(`${basePath}.png`);
  return problems;
}
