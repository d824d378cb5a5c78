export type FakePeripheral = {
  id: string;
  name: string | null;
  localName?: string;
  advertisedServiceUuids: string[] | null;
  serviceUuids: string[];
  /** The payloads by characteristic UUID. */
  values: Record<string, string | null>;
};

export const CHRONOPIC_SERVICE = '6d4ae2f0-b5f7-4e6e-ba4a-e429e15d9aab';
export const CHRONOPIC_INPUT = '588dc235-7184-4550-9053-0e6a82f37cee';
export const CHRONOPIC_BATTERY = 'a2317307-e74a-4efe-b8ae-d615cd3be489';

const GENERIC_SERVICE = '0000fff0-0000-1000-8000-00805f9b34fb';
export const GENERIC_EVENTS = '0000fff1-0000-1000-8000-00805f9b34fb';
const STANDARD_BATTERY = '00002a19-0000-1000-8000-00805f9b34fb';
const STANDARD_FIRMWARE = '00002a26-0000-1000-8000-00805f9b34fb';

export const CHRONOPIC: FakePeripheral = {
  id: 'chronopic',
  name: 'CJ-CP4-07',
  advertisedServiceUuids: null,
  serviceUuids: [CHRONOPIC_SERVICE],
  values: { [CHRONOPIC_INPUT]: null, [CHRONOPIC_BATTERY]: '82' },
};

export const GENERIC_MAT: FakePeripheral = {
  id: 'generic',
  name: 'Gym mat',
  advertisedServiceUuids: [GENERIC_SERVICE],
  serviceUuids: [GENERIC_SERVICE],
  values: { [GENERIC_EVENTS]: null, [STANDARD_BATTERY]: '\x40', [STANDARD_FIRMWARE]: '2.1.0\0' },
};

export const HEADPHONES: FakePeripheral = {
  id: 'headphones',
  name: null,
  advertisedServiceUuids: null,
  serviceUuids: [],
  values: {},
};
