declare namespace NodeJS {
  /** Build configuration, which Metro writes into the bundle. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_MAT_SERVICE_UUID?: string;
    EXPO_PUBLIC_MAT_CHARACTERISTIC_UUID?: string;
  }
}
