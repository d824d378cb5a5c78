import type { TestPhone } from '@/data/local/__tests__/testPhone';
import type { Kill, StorageFault } from './steps';

/** Resolves to false if `operation` met a simulated write failure. Other errors fail the test. */
async function attemptOperation(operation: () => unknown) {
  try {
    await operation();
    return true;
  } catch (error) {
    if (String(error).includes('Simulated write failure')) return false;
    throw error;
  }
}

export function createStorageFaultInjector() {
  const droppedKeys = new Set<string>();

  function corruptFile({ storage }: TestPhone, storeId: string, dropMask: number) {
    storage.corruptStore(storeId, (key, index) => {
      const shouldDrop = (dropMask & (1 << (index % 8))) !== 0;
      if (shouldDrop) droppedKeys.add(key);
      return shouldDrop;
    });
  }

  /** A kill can corrupt the file that was being written. */
  function runUntilKilled(
    phone: TestPhone,
    { afterCount, dropMask }: Kill,
    operation: () => unknown,
  ) {
    phone.storage.failWrites({
      afterCount,
      onFirstFailure: storeId => corruptFile(phone, storeId, dropMask),
    });
    return attemptOperation(operation);
  }

  async function runWithFault(phone: TestPhone, fault: StorageFault, operation: () => unknown) {
    if (fault.kind === 'kill') {
      await runUntilKilled(phone, fault.kill, operation);
      for (const kill of fault.launchKills) await runUntilKilled(phone, kill, phone.openDatabase);
      phone.relaunch();
      return;
    }
    if (fault.kind === 'full') phone.storage.failWrites({ afterCount: fault.afterCount });
    const hasSucceeded = await attemptOperation(operation);
    phone.storage.allowWrites();
    if (!hasSucceeded) await operation();
  }

  return { droppedKeys, corruptFile, runWithFault };
}
