import { basename, join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../dev/scripts/repositoryDirectory.mjs';
import { loadScenario, navigateToRoute, openPreview, setSystemTextScale } from './preview.js';

const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'screenshots');
const STABILIZATION_DELAY_MS = 250;

const ALL_VARIANTS = [
  { theme: 'light', width: 430, height: 900, textScale: 1, isAudited: true },
  { theme: 'dark', width: 320, height: 680, textScale: 1, isAudited: true },
  { theme: 'light', width: 375, height: 812, textScale: 2 },
  { theme: 'dark', width: 430, height: 900, textScale: 1 },
  { theme: 'light', width: 320, height: 680, textScale: 1 },
];

// QUICK=1 captures three variants and audits one.
const VARIANTS = process.env.QUICK
  ? ALL_VARIANTS.slice(0, 3).map((variant, index) => ({ ...variant, isAudited: index === 0 }))
  : ALL_VARIANTS;

// Loading a scenario resets the app, so one page serves all the states of a worker.
const test = baseTest.extend({
  previewPage: [
    async ({ browser }, provideFixture, { project }) => {
      const { baseURL, locale, actionTimeout } = project.use;
      const context = await browser.newContext({ baseURL, locale, reducedMotion: 'reduce' });
      const page = await context.newPage();
      await openPreview(page);
      page.setDefaultTimeout(actionTimeout);
      await provideFixture(page);
    },
    { scope: 'worker' },
  ],
});

/**
 * Declares one state of a screen and writes its variants side by side to screenshots/<spec file>/<name>.png.
 * options is { scenario, now, hasPlus, profile, route, params, height, expectedError, keepsToast }.
 * prepare(page) reaches the state.
 * The state fails on a serious accessibility violation, and on a console error that expectedError does not match.
 */
export function captureState(name, { route, params, height, expectedError, keepsToast, ...scenarioOptions }, prepare) {
  test(name, async ({ previewPage: page }, testInfo) => {
    const errorMessages = collectErrorMessages(page);
    await loadScenario(page, scenarioOptions);
    await emulateDevice(page, { ...VARIANTS[0], height: height ?? VARIANTS[0].height });
    if (route) {
      await navigateToRoute(page, route, params);
    }
    await prepare?.(page);
    if (keepsToast) {
      await keepToastVisible(page);
    }

    const images = [];
    const violations = [];
    for (const variant of VARIANTS) {
      await emulateDevice(page, { ...variant, height: height ?? variant.height });
      await waitForStableLayout(page);
      images.push(await page.screenshot());
      violations.push(...(variant.isAudited ? await listSeriousViolations(page) : []));
    }
    await writeContactSheet(
      page.context(),
      images,
      join(OUTPUT_DIRECTORY, basename(testInfo.titlePath[0], '.spec.js'), `${name}.png`),
    );

    const unexpectedErrors = errorMessages.filter((message) => !expectedError?.test(message));
    expect([...unexpectedErrors, ...violations]).toEqual([]);
  });
}

function collectErrorMessages(page) {
  const errorMessages = [];
  page.removeAllListeners('console');
  page.removeAllListeners('pageerror');
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    // The browser logs each refused request, which error states cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errorMessages.push(message.text().slice(0, 400));
    }
  });
  return errorMessages;
}

/** Restores the current toast whenever its timeout hides it, so that every variant shows it. */
async function keepToastVisible(page) {
  await page.getByRole('status').waitFor();
  await page.evaluate(() => {
    const store = window.previewControls.getRuntime().stores.toast;
    const { toast } = store.getState();
    store.subscribe((state) => state.toast ?? store.setState({ toast }));
  });
}

/** Changes only system settings, so that it also works while the database is unavailable. */
async function emulateDevice(page, { theme, textScale, width, height }) {
  await page.emulateMedia({ colorScheme: theme });
  // useColorScheme subscribes again after each render, so it misses a change that shares its frame with a resize.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({ width, height });
  await setSystemTextScale(page, textScale);
}

async function waitForStableLayout(page) {
  await page.waitForFunction(() => {
    const { getRuntime, getServices } = window.previewControls;
    const isStalled = getServices().database.store.getState().fault === 'stalled';
    return isStalled || !getRuntime()?.queryClient.isFetching({ queryKey: ['database'] });
  });
  await page.waitForTimeout(STABILIZATION_DELAY_MS);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].failureSummary} ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}

async function writeContactSheet(context, images, path) {
  const page = await context.newPage();
  const imageTags = images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; background: #888">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}
