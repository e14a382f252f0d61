import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

import { PreviewPage, type PreviewOptions } from './preview-page';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

export interface PreviewBrowser {
  origin: string;
  /** Opens the app as a fresh install. */
  openPage: (options?: PreviewOptions) => Promise<PreviewPage>;
  close: () => Promise<void>;
}

/** Serves the output of `npm run preview:build` on the loopback address, and starts Chromium. */
export async function launchPreview(): Promise<PreviewBrowser> {
  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  return {
    origin,
    openPage: (options = {}) => PreviewPage.open(browser, origin, options),
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
