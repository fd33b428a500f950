/** Screens lower in the stack stay in the page, so only the last visible match counts. */
function locateText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function waitForText(page, text) {
  return locateText(page, text).waitFor();
}

export function scrollToText(page, text) {
  return locateText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Waits for the toast with `text` to appear and then to slide out of the viewport. */
export async function waitForToastToHide(page, text) {
  const toast = await locateText(page, text).elementHandle();
  for (const isShown of [true, false]) {
    await page.waitForFunction(
      (expected) =>
        expected.toast.getBoundingClientRect().top < window.innerHeight === expected.isShown,
      { toast, isShown },
    );
  }
}
