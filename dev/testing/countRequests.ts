import type { MemoryServer } from '@dev/fakes/server/memoryServer';

import type { paths } from '@/data/remote/api.generated';

export function countRequests(server: MemoryServer, path: keyof paths): number {
  return server.listRequests().filter(request => request.path === path).length;
}
