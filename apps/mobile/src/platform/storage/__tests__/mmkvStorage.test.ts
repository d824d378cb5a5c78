import { createMMKV, type MMKV } from 'react-native-mmkv';
import { createMmkvStorage } from '../mmkvStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function createFakeInstance(overrides: Partial<MMKV> = {}) {
  const values = new Map<string, string>();
  return {
    id: 'records',
    getString: key => values.get(key),
    contains: key => values.has(key),
    set: (key, value) => void values.set(key, value as string),
    remove: overrides.remove ?? (key => values.delete(key)),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    get length() {
      return values.size;
    },
  } as MMKV;
}

beforeEach(() => {
  jest
    .mocked(createMMKV)
    .mockReset()
    .mockImplementation(() => createFakeInstance());
});

it('opens each store once, with recovery from checksum errors', () => {
  const storage = createMmkvStorage();

  storage.openStore('records');
  storage.openStore('records');

  expect(jest.mocked(createMMKV).mock.calls).toEqual([
    [{ id: 'records', recoveryStrategy: 'recover-on-error' }],
  ]);
});

it('reads back a written key', () => {
  const store = createMmkvStorage().openStore('records');

  store.set('jump/1', '{}');

  expect([store.get('jump/1'), store.has('jump/1'), store.listKeys(), store.countKeys()]).toEqual([
    '{}',
    true,
    ['jump/1'],
    1,
  ]);
});

it('ignores the removal of an absent key', () => {
  const store = createMmkvStorage().openStore('records');

  expect(() => store.remove('jump/1')).not.toThrow();
});

it('throws when a key cannot be removed', () => {
  jest.mocked(createMMKV).mockReturnValue(createFakeInstance({ remove: () => false }));
  const store = createMmkvStorage().openStore('records');
  store.set('jump/1', '{}');

  expect(() => store.remove('jump/1')).toThrow('Failed to remove key jump/1 from store records');
});

it('reopens a deleted store empty', () => {
  const storage = createMmkvStorage();
  storage.openStore('records').set('jump/1', '{}');

  storage.deleteStore('records');

  expect(storage.openStore('records').listKeys()).toEqual([]);
});

it('overwrites 16 KiB of a deleted store', () => {
  const instance = createFakeInstance();
  const setValue = jest.spyOn(instance, 'set');
  jest.mocked(createMMKV).mockReturnValue(instance);

  createMmkvStorage().deleteStore('records');

  expect(setValue.mock.calls[0]?.[1]).toHaveLength(16_384);
});

it('empties a deleted store on a full disk', () => {
  const instance = createFakeInstance();
  instance.set('jump/1', '{}');
  jest.spyOn(instance, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  jest.mocked(createMMKV).mockReturnValue(instance);

  createMmkvStorage().deleteStore('records');

  expect(instance.getAllKeys()).toEqual([]);
});
