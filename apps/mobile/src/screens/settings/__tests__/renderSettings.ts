import { pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

export async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  return app;
}
