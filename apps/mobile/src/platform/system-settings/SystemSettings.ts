export type SystemSettings = { openAppSettings: () => Promise<void> };
