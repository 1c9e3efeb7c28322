import {defineConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

// Ten above the ports of `npm run dev`, so that both can run at once.
const API_PORT = String(Number(process.env.API_PORT ?? 8000) + 10);
const PREVIEW_PORT = String(Number(process.env.PREVIEW_PORT ?? 8080) + 10);
const SERVER_START_TIMEOUT_MS = 300_000;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

const webServer = {
  command: 'npm run --silent dev',
  url: `http://127.0.0.1:${PREVIEW_PORT}/main.js`,
  env: {E2E: '1', API_PORT, PREVIEW_PORT, CATALOG_SOURCE: ''},
  timeout: SERVER_START_TIMEOUT_MS,
};

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  // PREVIEW_URL names a preview that is already running.
  webServer: process.env.PREVIEW_URL ? undefined : webServer,
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      testMatch: '*.ts',
      timeout: 180_000,
      // Software WebGL blocks the page while it compiles the base map's shaders.
      expect: {timeout: 60_000},
      use: {deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1)},
    },
  ],
});
