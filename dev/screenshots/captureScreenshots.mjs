// Drives the app that `npm run dev` serves. Each exported function of scenes/{area}.mjs is a scene.
// Arguments select the scenes whose "{area}/{functionName}" contains one of them.
// --large-text adds a picture of each screen at 200% text size.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PORTS } from '../emulators/emulatorSettings.mjs';
import { launchBrowser, openPreview, openSignedInPreview } from '../preview/previewBrowser.mjs';
import { isPortInUse } from '../scripts/preconditions.mjs';
import { CommandError, runCommand } from '../scripts/runCommand.mjs';
import { captureVariants, DEFAULT_VARIANTS, LARGE_TEXT_VARIANT } from './captureVariants.mjs';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

async function loadScenes(filters) {
  const scenes = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const area = path.parse(fileName).name;
    for (const [name, captureScreens] of Object.entries(await import(`./scenes/${fileName}`))) {
      scenes.push({ id: `${area}/${name}`, area, captureScreens });
    }
  }
  return scenes.filter(
    ({ id }) => filters.length === 0 || filters.some((text) => id.includes(text)),
  );
}

/** Runs `scene` and prints what the app logged. A failure or an inaccessible control sets exit code 1. */
async function runScene(browser, scene, variants) {
  const previews = [];

  function reportFailure(message) {
    console.error(`  FAILED: ${message}`);
    process.exitCode = 1;
  }

  /** Takes the options of `openPreview`, and `email` to sign in. Returns the page. */
  async function openApp({ email, overrides, ...otherOptions } = {}) {
    const options = { ...otherOptions, overrides: { ...overrides, isFontScalable: true } };
    const preview = await (email
      ? openSignedInPreview(browser, email, options)
      : openPreview(browser, options));
    previews.push(preview);
    return preview.page;
  }

  async function captureScreen(page, name, { anchorText } = {}) {
    const basePath = path.join(OUTPUT_DIRECTORY, scene.area, name);
    const problems = await captureVariants(page, basePath, { variants, anchorText });
    console.log(`  screenshots/${scene.area}/${name}.png`);
    problems.forEach((problem) => reportFailure(problem));
  }

  console.log(scene.id);
  try {
    await scene.captureScreens({ browser, openApp, captureScreen });
  } catch (error) {
    reportFailure(error.stack);
    await previews
      .at(-1)
      ?.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.id}.failed.png`) });
  }
  for (const problem of new Set(previews.flatMap((preview) => preview.loggedProblems))) {
    console.log(`  logged: ${problem}`);
  }
  await Promise.all(browser.contexts().map((context) => context.close()));
}

async function captureScreenshots(abortSignal) {
  const { values: flags, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { 'large-text': { type: 'boolean' } },
  });
  if (!(await isPortInUse(PORTS.metro))) {
    throw new CommandError('The app is not running: start it with "npm run dev".');
  }
  const scenes = await loadScenes(filters);
  if (scenes.length === 0) throw new CommandError(`No scene matches "${filters.join('", "')}".`);
  if (filters.length === 0) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  const variants = DEFAULT_VARIANTS.concat(flags['large-text'] ? [LARGE_TEXT_VARIANT] : []);
  const browser = await launchBrowser();
  for (const scene of scenes) {
    abortSignal.throwIfAborted();
    await runScene(browser, scene, variants);
  }
  await browser.close();
}

await runCommand(captureScreenshots);
