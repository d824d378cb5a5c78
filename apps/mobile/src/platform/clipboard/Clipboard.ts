export type Clipboard = { readText: () => Promise<string> };
