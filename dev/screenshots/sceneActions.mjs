/** Long enough for a list to render the rows that scrolled into view. */
export const SCROLL_WAIT_MS = 500;

/** Screens lower in the stack stay in the page, so only the last visible match counts. */
function locateText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function waitForText(page, text) {
  return locateText(page, text).waitFor();
}

export async function scrollToText(page, text) {
  await locateText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(SCROLL_WAIT_MS);
}

/** Waits for the toast with `text` to appear and then to slide out of the viewport. */
export async function waitForToastToHide(page, text) {
  const toast = await locateText(page, text).elementHandle();
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().top < window.innerHeight,
    toast,
  );
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().top >= window.innerHeight,
    toast,
  );
}
