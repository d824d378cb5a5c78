import type { components } from './api.generated';

/** The schemas of server/openapi.yaml, by name. */
export type Schemas = components['schemas'];
