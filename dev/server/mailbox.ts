import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ReceivedMail } from './mailServer';

const DELIVERY_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 25;

/** Keeps each recipient's latest mail in a file, which test workers in other processes can read. */
export async function saveMail(mailDirectory: string, mail: ReceivedMail): Promise<void> {
  const filePath = getMailPath(mailDirectory, mail.recipient);
  await writeFile(`${filePath}.partial`, mail.body);
  await rename(`${filePath}.partial`, filePath);
}

/** Waits for a mail to `recipient`, deletes it and returns its reset code. */
export async function waitForResetCode(mailDirectory: string, recipient: string): Promise<string> {
  const filePath = getMailPath(mailDirectory, recipient);
  const deadlineMs = Date.now() + DELIVERY_TIMEOUT_MS;
  while (!existsSync(filePath)) {
    if (Date.now() > deadlineMs) {
      throw new Error(`No mail for ${recipient} within ${DELIVERY_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const body = await readFile(filePath, 'utf8');
  await rm(filePath);

  const code = /^\d{6}$/m.exec(body)?.[0];
  if (code === undefined) {
    throw new Error(`The mail for ${recipient} has no reset code: ${body}`);
  }
  return code;
}

function getMailPath(mailDirectory: string, recipient: string): string {
  return path.join(mailDirectory, `${encodeURIComponent(recipient.toLowerCase())}.txt`);
}
