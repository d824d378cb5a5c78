import { seedDatabase, type SeedRecords } from '@dev/builders/seedRecords';

import { persistAuthResponse } from '@/application/auth/persistedAuth';
import { openLocalDatabase } from '@/data/local/localDatabase';
import { updateSettings } from '@/data/local/settings';
import type { components } from '@/data/remote/api.generated';
import type { RecordFields, Settings } from '@/domain/records/records';
import type { AppServices } from '@/platform/AppServices';

import { pairGymMat } from './mat/pairGymMat';

/** What a phone has stored before the app launches. */
export type PhoneState = {
  /** Stored as already synced. */
  records?: SeedRecords;
  settings?: Partial<RecordFields<Settings>>;
  isMatPaired?: boolean;
};

export async function storePhoneState(
  services: AppServices,
  authResponse: components['schemas']['AuthResponse'] | null,
  { records = {}, settings, isMatPaired = true }: PhoneState,
): Promise<void> {
  if (isMatPaired) pairGymMat(services.storage);
  if (!authResponse) return;

  await persistAuthResponse(services, authResponse);
  const database = openLocalDatabase({ ...services, accountId: authResponse.user.id });
  seedDatabase(database, records);
  if (settings) updateSettings(database, settings);
}
