/** For a device call that the app works without, such as a sound or a vibration. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
