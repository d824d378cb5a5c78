import fc from 'fast-check';
import { OUTBOX_STORE_ID, RECORDS_STORE_ID } from '@/data/local/__tests__/testPhone';
import { EDIT_NAMES } from './edits';

export const PHONE_COUNT = 3;

const DAY_MS = 24 * 60 * 60 * 1000;

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

/** Selects an element of a list whose length is not known yet. */
const selector = fc.nat(1000);

/** Bit n drops every key whose position in its file is n modulo 8. */
const dropMask = fc.nat(255);

const kill = fc.record({ afterCount: fc.nat(14), dropMask: fc.oneof(fc.constant(0), dropMask) });

/** The first kill interrupts the step, and each further one interrupts the next launch. */
const storageFault = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('none') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('full'), afterCount: fc.nat(14) }) },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('kill'),
      kill,
      launchKills: fc.array(kill, { maxLength: 3 }),
    }),
  },
);

const phoneIndex = fc.nat(PHONE_COUNT - 1);

const edit = fc.record({
  name: fc.oneof(fc.constant('saveJump'), fc.constantFrom(...EDIT_NAMES)),
  selector,
});

const networkFault = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('none') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('lostResponse') }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('editDuringPush'), edit }) },
);

const syncStep = fc.record({
  kind: fc.constant('sync'),
  phoneIndex,
  pushPageSize: fc.constantFrom(1000, 3),
  networkFault,
  faultyRequestIndex: fc.nat(1),
  storageFault,
});

const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({ kind: fc.constant('edit'), phoneIndex, edit, storageFault }),
  },
  { weight: 8, arbitrary: syncStep },
  fc.record({ kind: fc.constant('repeatRequest'), selector }),
  fc.record({
    kind: fc.constant('shiftClock'),
    phoneIndex,
    offsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
  }),
  fc.record({
    kind: fc.constant('corruptFile'),
    phoneIndex,
    storeId: fc.constantFrom(RECORDS_STORE_ID, OUTBOX_STORE_ID),
    dropMask,
  }),
  fc.record({ kind: fc.constant('backUpServer') }),
  fc.record({ kind: fc.constant('restoreServer'), selector }),
);

export const stepsArbitrary = fc.array(step, { maxLength: 60, size: 'max' });

export type Step = ValueOf<typeof step>;
export type SyncStep = ValueOf<typeof syncStep>;
export type Edit = ValueOf<typeof edit>;
export type Kill = ValueOf<typeof kill>;
export type StorageFault = ValueOf<typeof storageFault>;
