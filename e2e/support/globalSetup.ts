import { startTestEnvironment, type Teardown } from './testEnvironment';

export default function setUpEnvironment(): Promise<Teardown | undefined> {
  // Minifying takes about a third of an export on a cold cache.
  return startTestEnvironment({ isMinified: false });
}
