import type { SessionContext } from './SessionContext';

/** Runs a write that no tap started, so a failure becomes a notice instead of an exception. */
export function attemptWrite({ store }: SessionContext, write: () => void): void {
  try {
    write();
  } catch {
    store.setState({ notice: { kind: 'saveFailed' } });
  }
}
