/** One storage file. Every call is synchronous; `set` throws when the write fails. */
export type KeyValueStore = {
  get: (key: string) => string | undefined;
  has: (key: string) => boolean;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  listKeys: () => string[];
  countKeys: () => number;
};

export type KeyValueStorage = {
  openStore: (storeId: string) => KeyValueStore;
  deleteStore: (storeId: string) => void;
};
