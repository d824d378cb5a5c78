import { buildCustomProtocol } from '@dev/builders/recordBuilders';

import { DEFAULT_PROTOCOLS } from '@/domain/protocols/defaultProtocols';
import { getProtocolKind } from '@/domain/protocols/protocolKind';

import { captureOnText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressButton, pressControl } from '../support/interactions';
import { openApp } from '../support/openApp';

test('default protocols', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Protocols');
  await captureScreen(page, 'protocols');

  for (const protocol of DEFAULT_PROTOCOLS) {
    await pressButton(page, new RegExp(protocol.name));
    await captureScreen(page, `protocol-${getProtocolKind(protocol)}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /Repeated jumps/);
  await page.getByText('Height ÷ time on ground').scrollIntoViewIfNeeded();
  await captureScreen(page, 'protocol-metrics');
  await page.getByText(/can’t be changed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'protocol-settings');
});

test('custom protocols', async ({ page }) => {
  const protocols = [
    buildCustomProtocol({
      name: 'High box ×3',
      jumpType: 'depth',
      boxHeightCm: 45,
      restSec: 30,
      metrics: ['rsi', 'height'],
    }),
    buildCustomProtocol({
      name: 'Single-leg countermovement, left side, for return to play',
      jumpCount: 5,
    }),
  ];
  await openApp(page, { records: { protocols }, settings: { units: 'in' } });
  await pressControl(page, 'tab', 'Protocols');
  await captureScreen(page, 'protocols-with-custom');

  await pressButton(page, /High box/);
  await captureScreen(page, 'protocol-custom-inches');
  await pressButton(page, 'Edit protocol');
  await captureScreen(page, 'protocol-editor-inches');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /Single-leg/);
  await captureScreen(page, 'protocol-custom-long-name');
  await pressButton(page, 'Delete protocol');
  await captureScreen(page, 'protocol-delete');
});

test('protocol editor', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Protocols');
  await pressButton(page, 'New protocol');
  await captureScreen(page, 'protocol-editor-new');

  await pressControl(page, 'radio', 'Hurdle');
  await pressControl(page, 'radio', 'Duration');
  await pressButton(page, 'Increase: Rest between reps');
  await pressControl(page, 'switch', 'Average the best jumps');
  await page.getByRole('switch', { name: 'Fatigue index' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'protocol-editor-advanced');

  await page.getByRole('textbox', { name: 'Time limit' }).fill('90');
  await pressButton(page, 'Save');
  await captureScreen(page, 'protocol-editor-errors');
});

test('the metrics of a duplicate', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'tab', 'Protocols');
  await pressButton(page, /^Single max jump/);
  await pressButton(page, 'Duplicate');
  await pressControl(page, 'checkbox', /^2 /);
  await pressControl(page, 'checkbox', /^1 /);
  await pressButton(page, 'Save');
  await captureOnText(page, 'Choose at least one metric.', 'protocol-editor-no-metrics');

  await pressControl(page, 'checkbox', 'RSI');
  await page.getByText(/^A jump from standing/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'protocol-editor-unmeasured-metric');
});
