import { createNativeKeepAwake } from '../nativeKeepAwake';

const mockActiveTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: (tag: string) => Promise.resolve(mockActiveTags.add(tag)),
  deactivateKeepAwake: (tag: string) => Promise.resolve(mockActiveTags.delete(tag)),
}));

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep after the lock is released', () => {
  const releaseLock = createNativeKeepAwake().acquireWakeLock();

  releaseLock();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen on while another lock is held', () => {
  const keepAwake = createNativeKeepAwake();
  const releaseFirstLock = keepAwake.acquireWakeLock();
  keepAwake.acquireWakeLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
