import { parseMatEvents } from '@dev/builders/parseMatEvents';
import { CHANGEOVER_SCRIPT, STEP_OFF, type ScriptStep } from '@dev/simulator/scripts';
import type { Locator, Page } from '@playwright/test';

import type { MatEvent } from '@/domain/capture/matEvent';
import type { Protocol } from '@/domain/protocols/protocol';

import { pressButton } from './interactions';

const SWIPE_DISTANCE = 160;
const DOUBLE_TAP_INTERVAL_MS = 300;

const matTimeMsByPage = new WeakMap<Page, number>();

export async function waitForSheetsToClose(page: Page): Promise<void> {
  await page.getByRole('dialog').last().waitFor({ state: 'hidden' });
}

/** Until it resolves, Live Session takes another press for the second tap of a double tap. */
export async function waitForDoubleTapInterval(page: Page): Promise<void> {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressSessionButton(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, name);
  await waitForDoubleTapInterval(page);
}

async function pickOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await waitForSheetsToClose(page);
}

type SessionOptions = {
  rosterName?: string;
  protocol?: Pick<Protocol, 'name'>;
  /** A shared target on the protocol's primary metric, as typed. */
  targetValue?: string;
};

/** Goes from Session Setup to Live Session. */
export async function completeSetup(
  page: Page,
  { rosterName, protocol, targetValue }: SessionOptions = {},
): Promise<void> {
  if (rosterName) {
    await pressButton(page, / Roster$/);
    await pickOption(page, rosterName);
  }
  if (protocol) {
    await pressButton(page, / Protocol$/);
    await pickOption(page, protocol.name);
  }
  if (targetValue) {
    await pressButton(page, /^No targets/);
    await page.getByRole('textbox', { name: 'Target value' }).fill(targetValue);
    await pressButton(page, 'Save target');
  }
  await pressButton(page, /^Start with/);
  await page.getByRole('button', { name: 'End set' }).waitFor();
  await waitForDoubleTapInterval(page);
}

/** Goes from a Home tab to Live Session. The mat must be connected. */
export async function startSession(page: Page, options?: SessionOptions): Promise<void> {
  await pressButton(page, 'Start session');
  await completeSetup(page, options);
}

export async function switchProtocol(page: Page, protocol: Pick<Protocol, 'name'>): Promise<void> {
  await pressButton(page, /^Protocol: /);
  await pickOption(page, protocol.name);
}

/** Ends on Session Detail, or on Home if the session has no jumps. */
export async function endSession(page: Page): Promise<void> {
  await pressButton(page, 'End or leave session');
  await pressButton(page, 'End session');
}

async function emitEvents(page: Page, events: MatEvent[]): Promise<void> {
  events.forEach(({ t }) => matTimeMsByPage.set(page, t));
  await page.evaluate(list => window.airmarkPreview.services.mat.emitEvents(list), events);
}

/** Sends events written as "L0 T200 L700". */
export async function sendEvents(page: Page, text: string): Promise<void> {
  await emitEvents(page, parseMatEvents(text));
}

/** Sends a simulator script at once. Its delays only advance the mat's clock. */
export async function sendScript(page: Page, script: readonly ScriptStep[]): Promise<void> {
  let matTimeMs = matTimeMsByPage.get(page) ?? 0;
  const events = script.map(({ type, delayMs }) => {
    matTimeMs += delayMs;
    return { type, t: matTimeMs };
  });
  await emitEvents(page, events);
}

/** An athlete steps on, jumps once per air time and steps off. Rebounds need a short `contactMs`. */
export async function sendJumps(
  page: Page,
  airTimesMs: readonly number[],
  { contactMs = 8000 } = {},
): Promise<void> {
  const jumpSteps = airTimesMs.flatMap((airMs): ScriptStep[] => [
    { type: 'takeoff', delayMs: contactMs },
    { type: 'land', delayMs: airMs },
  ]);
  await sendScript(page, [...CHANGEOVER_SCRIPT, ...jumpSteps, STEP_OFF]);
}

export function getJumpRows(page: Page): Locator {
  return page.getByRole('group', { name: /^Jump \d+:/ });
}

export async function swipeJump(page: Page, index: number): Promise<void> {
  const row = page.getByRole('group', { name: `Jump ${index}:` });
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row of jump ${index} is not visible`);
  const startX = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, y, { steps: 8 });
  await page.mouse.up();
}
