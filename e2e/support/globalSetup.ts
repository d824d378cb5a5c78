import { startTestEnvironment } from './testEnvironment';

/** Set E2E_PREVIEW_URL and E2E_API_URL to test against a running `npm run dev` instead. */
export default async function setUpEnvironment(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const { previewUrl, server, stop } = await startTestEnvironment();
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = server.baseUrl;
  process.env.E2E_MAIL_DIRECTORY = server.mailDirectory;
  return stop;
}
