import { createHash } from 'node:crypto';
import {
  createSetWithParents,
  createTestPhone,
  type TestPhone,
} from '@/data/local/__tests__/testPhone';
import type { Change } from '@/data/local/changes';
import { buildRecordKey } from '@/data/local/keys';
import { isNewerVersion } from '@/data/local/versions';
import { runSync, type PostSync } from '../../runSync';
import { NETWORK_ERROR } from '../testAccount';
import { applyEdit, selectElement } from './edits';
import type { ServerAccount } from './serverAccount';
import { PHONE_COUNT, type Edit, type Step, type SyncStep } from './steps';
import { createStorageFaultInjector } from './storageFaults';

/** The ids are repeatable and unordered, because `changeId` decides ties. */
function createIdGenerator() {
  let idCount = 0;
  return () => {
    idCount += 1;
    const hash = createHash('md5').update(String(idCount)).digest('hex');
    return hash.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  };
}

function getKey({ type, id }: Change) {
  return buildRecordKey(type, id);
}

/** The changes of which `storedChanges` holds neither the same version nor a newer one. */
function listMissingChanges(changes: Change[], storedChanges: Change[]) {
  const storedByKey = new Map(storedChanges.map(change => [getKey(change), change]));
  return changes.filter(change => isNewerVersion(change, storedByKey.get(getKey(change))));
}

/** Runs `steps` on three phones of `account`, then syncs all of them without faults. */
export async function runSimulation(account: ServerAccount, steps: Step[]) {
  const generateId = createIdGenerator();
  const phones = Array.from({ length: PHONE_COUNT }, () => createTestPhone(generateId));
  const storageFaults = createStorageFaultInjector();
  const sentRequests: Parameters<PostSync>[0][] = [];
  const backups = [await account.createBackup()];
  const savedChanges: Change[] = [];
  const keysDroppedByRestore = new Set<string>();
  let stepNumber = 0;

  function editRecords({ database }: TestPhone, edit: Edit) {
    applyEdit(database, edit, stepNumber);
    savedChanges.push(...database.syncStore.scanPendingChanges());
  }

  function createFaultyPostSync(
    phone: TestPhone,
    { networkFault, faultyRequestIndex }: SyncStep,
  ): PostSync {
    const faultyRequestNumber = sentRequests.length + faultyRequestIndex + 1;
    return async request => {
      const requestNumber = sentRequests.push(request);
      const response = await account.postSync(request);
      if (requestNumber !== faultyRequestNumber) return response;
      if (networkFault.kind === 'lostResponse') throw NETWORK_ERROR;
      if (networkFault.kind === 'editDuringPush') editRecords(phone, networkFault.edit);
      return response;
    };
  }

  function syncWithFaults(phone: TestPhone, step: SyncStep) {
    const postSync = createFaultyPostSync(phone, step);
    return storageFaults.runWithFault(phone, step.storageFault, () =>
      runSync({
        syncStore: phone.database.syncStore,
        postSync,
        pushPageSize: step.pushPageSize,
      }).catch((error: unknown) => {
        if (error !== NETWORK_ERROR) throw error;
      }),
    );
  }

  async function repeatRequest(selector: number) {
    const request = selectElement(sentRequests, selector);
    // A restore may have invalidated the request's cursor.
    if (request)
      await account
        .postSync(request)
        .catch(error => expect(error).toMatchObject({ code: 'cursor_invalid' }));
  }

  async function restoreServer(selector: number) {
    const changesBeforeRestore = await account.pullAllChanges();
    await selectElement(backups, selector)!();
    const droppedChanges = listMissingChanges(changesBeforeRestore, await account.pullAllChanges());
    droppedChanges.forEach(change => keysDroppedByRestore.add(getKey(change)));
  }

  async function runStep(step: Step) {
    const phone = phones['phoneIndex' in step ? step.phoneIndex : 0]!;
    switch (step.kind) {
      case 'edit':
        return storageFaults.runWithFault(phone, step.storageFault, () =>
          editRecords(phone, step.edit),
        );
      case 'sync':
        return syncWithFaults(phone, step);
      case 'repeatRequest':
        return repeatRequest(step.selector);
      case 'restoreServer':
        return restoreServer(step.selector);
      case 'backUpServer':
        backups.push(await account.createBackup());
        break;
      case 'shiftClock':
        phone.clock.nowMs += step.offsetMs;
        break;
      case 'corruptFile':
        storageFaults.corruptFile(phone, step.storeId, step.dropMask);
        phone.relaunch();
    }
  }

  async function syncAllPhones() {
    for (const { database } of phones)
      await runSync({ syncStore: database.syncStore, postSync: account.postSync });
  }

  createSetWithParents(phones[0]!.database);
  await syncAllPhones();
  for (const step of steps) {
    stepNumber += 1;
    await runStep(step);
  }
  // The first round pushes every phone's writes, and the second pulls them.
  await syncAllPhones();
  await syncAllPhones();

  const serverChanges = await account.pullAllChanges();
  // A record can be gone only if both a server restore and a corrupt file dropped it.
  const lostChanges = listMissingChanges(savedChanges, serverChanges).filter(
    change =>
      !(keysDroppedByRestore.has(getKey(change)) && storageFaults.droppedKeys.has(getKey(change))),
  );
  return { phones, serverChanges, lostChanges };
}
