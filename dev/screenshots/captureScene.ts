import { rm } from 'node:fs/promises';
import path from 'node:path';
import { type TFunction } from 'i18next';
import { type Browser, type Page } from 'playwright-core';

import { DEMO_USERS } from '../demoUsers';
import { openDevicePage, type StorageState } from './browser';
import { enlargeText } from './enlargeText';
import { type AreaScene } from './loadScenes';
import { type DemoUserKey } from './Scene';
import { type Variant } from './variants';

/** Longer than the app's transitions, which run in JavaScript and so cannot be awaited as CSS animations. */
const TRANSITION_DELAY_MS = 500;

/** The dev crash reporter logs the errors that the app catches, such as a render error. */
const LOGGED_ERROR_PATTERN = /^\w*Error\b/;

export interface VariantRun {
  browser: Browser;
  appUrl: string;
  variant: Variant;
  t: TFunction;
  outputDirectory: string;
  /** The browser storage of each user who has signed in. */
  storageStates: Map<DemoUserKey, StorageState>;
}

export interface SceneResult {
  scene: AreaScene;
  imagePaths: string[];
  errors: string[];
}

async function signIn(page: Page, t: TFunction, user: DemoUserKey): Promise<void> {
  const passwordField = page.getByLabel(t('account.password'), { exact: true });
  await page.getByLabel(t('account.email'), { exact: true }).fill(DEMO_USERS[user].email);
  await passwordField.fill(DEMO_USERS[user].password);
  await page.getByRole('button', { name: t('account.signIn'), exact: true }).click();
  await passwordField.waitFor({ state: 'detached' });
}

async function openApp(page: Page, run: VariantRun, user: DemoUserKey | null): Promise<void> {
  await page.goto(run.appUrl);
  if (user && !run.storageStates.has(user)) {
    await signIn(page, run.t, user);
    run.storageStates.set(user, await page.context().storageState({ indexedDB: true }));
  }
}

/** Runs `scene` in a new page. A failure, an uncaught error or a crash report is returned in `errors`. */
export async function captureScene(run: VariantRun, scene: AreaScene): Promise<SceneResult> {
  const { browser, variant, t, outputDirectory, storageStates } = run;
  const result: SceneResult = { scene, imagePaths: [], errors: [] };
  const page = await openDevicePage(browser, variant, scene.user ? storageStates.get(scene.user) : undefined);
  page.on('pageerror', (error) => result.errors.push(`Page error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && LOGGED_ERROR_PATTERN.test(message.text())) {
      result.errors.push(`Reported error: ${message.text()}`);
    }
  });

  function getImagePath(suffix?: string): string {
    return path.join(outputDirectory, suffix ? `${scene.id}-${suffix}.png` : `${scene.id}.png`);
  }

  async function capture(suffix?: string): Promise<void> {
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    if (variant.hasLargeText) {
      await enlargeText(page);
      await page.waitForTimeout(TRANSITION_DELAY_MS);
    }
    await page.screenshot({ path: getImagePath(suffix) });
    result.imagePaths.push(getImagePath(suffix));
  }

  await rm(getImagePath('FAILED'), { force: true });
  try {
    await openApp(page, run, scene.user);
    const setOffline = (isOffline: boolean): Promise<void> => page.context().setOffline(isOffline);
    await scene.run({ page, t, language: variant.language, capture, setOffline });
    if (result.imagePaths.length === 0) await capture();
  } catch (error) {
    result.errors.push(String(error));
    await capture('FAILED').catch((captureError: unknown) => result.errors.push(String(captureError)));
  }
  await page.context().close();
  return result;
}
