import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { LOOPBACK_HOST } from '../scripts/backend';
import { registerCleanup } from '../scripts/runScript';
import { type Variant } from './variants';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOCAL_HOSTNAMES = [LOOPBACK_HOST, 'localhost'];
const ACTION_TIMEOUT_MS = 30_000;

export type StorageState = BrowserContextOptions['storageState'];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
    // runScript handles signals, so that the emulators stop too.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  registerCleanup(() => browser.close());
  return browser;
}

/** Opens a blank page with its own storage that emulates `variant` and reaches loopback only. */
export async function openDevicePage(
  browser: Browser,
  variant: Variant,
  storageState: StorageState,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    colorScheme: variant.colorScheme,
    locale: variant.language,
    timezoneId: 'Europe/Copenhagen',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.route(
    (url) => url.protocol.startsWith('http') && !LOCAL_HOSTNAMES.includes(url.hostname),
    (route) => route.abort(),
  );
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.safeAreaInsets });
  return page;
}
