export const mat = {
  unnamed: 'Jump mat',
  status: {
    disconnected: 'Disconnected',
    scanning: 'Scanning',
    connecting: 'Connecting',
    connected: 'Connected',
    connectFailed: 'Disconnected',
    reconnecting: 'Reconnecting',
    reconnectFailed: 'Disconnected',
  },
} as const;
