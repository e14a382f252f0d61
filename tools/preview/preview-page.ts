import type { Browser, CDPSession, Locator, Page } from 'playwright-core';

export interface PreviewOptions {
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
  /** Sets the page's clock, which then runs on, and lets the caller move it. */
  time?: string;
}

type Role = Parameters<Page['getByRole']>[0];

export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Longer than the window in which the app ignores a second tap. */
const TAP_INTERVAL_MS = 330;
const TIMEOUT_MS = 30_000;

/** Drives the preview as a learner would: by role and label. */
export class PreviewPage {
  readonly errors: string[] = [];
  readonly requestUrls: string[] = [];

  private constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
    page.context().on('request', (request) => this.requestUrls.push(request.url()));
  }

  static async open(
    browser: Browser,
    origin: string,
    options: PreviewOptions,
  ): Promise<PreviewPage> {
    const { viewport = PHONE_VIEWPORT, fontScale = 1, time, ...emulation } = options;
    const context = await browser.newContext({
      viewport,
      timezoneId: 'Asia/Kolkata',
      ...emulation,
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    const page = await context.newPage();
    const preview = new PreviewPage(page, await context.newCDPSession(page));
    const insets = viewport.height >= 800 ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
    await preview.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (time) await page.clock.setSystemTime(time);
    await page.goto(`${origin}/?seed=preview&fontScale=${fontScale}`);
    return preview;
  }

  find(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.tapElement(this.find(role, name));
  }

  async tapElement(element: Locator): Promise<void> {
    await element.click();
    await this.page.waitForTimeout(TAP_INTERVAL_MS);
  }

  /** Holds `element`, then drags it by the given offset in small steps. */
  async drag(
    element: Locator,
    offset: { x: number; y: number; holdMs: number },
    beforeDrop?: () => Promise<void>,
  ) {
    const box = await element.boundingBox();
    if (!box) throw new Error('element to drag has no bounding box');
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.waitForTimeout(offset.holdMs);
    await this.page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 25 });
    await this.page.waitForTimeout(300);
    await beforeDrop?.();
    await this.page.mouse.up();
  }

  /** Picks `text` in the restore flow, from Settings, and stops at the sheet that follows. */
  async pickBackup(text: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(/^Restore from a backup/);
    await (
      await chooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  /** Restores `text`, starting and ending on Home. */
  async restoreBackup(text: string): Promise<void> {
    await this.tap('Settings');
    await this.pickBackup(text);
    await this.tap('Replace my progress');
    const toast = this.findText('Your progress has been restored.');
    await toast.waitFor({ timeout: 10 * TIMEOUT_MS });
    await toast.waitFor({ state: 'hidden' });
    await this.tap('Back');
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }
}
