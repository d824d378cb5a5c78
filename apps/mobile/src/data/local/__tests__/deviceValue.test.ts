import { z } from 'zod';
import { createMemoryStorage } from '@dev/fakes/storage/memoryStorage';
import { createDeviceValue } from '../deviceValue';

function createMatValue() {
  const store = createMemoryStorage().openStore('device');
  return { store, matValue: createDeviceValue(store, 'mat', z.object({ name: z.string() })) };
}

it('returns the value that was set', () => {
  const { matValue } = createMatValue();

  matValue.set({ name: 'Mat 1' });

  expect(matValue.get()).toEqual({ name: 'Mat 1' });
});

it('returns undefined after it is cleared', () => {
  const { matValue } = createMatValue();
  matValue.set({ name: 'Mat 1' });

  matValue.clear();

  expect(matValue.get()).toBeUndefined();
});

it.each(['{"name":7}', '{"name":'])('returns undefined for the stored text %s', text => {
  const { store, matValue } = createMatValue();

  store.set('mat', text);

  expect(matValue.get()).toBeUndefined();
});
