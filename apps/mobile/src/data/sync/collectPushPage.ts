import type { Change } from '@/data/local/changes';

/** The server's 4 MiB limit, less room for the cursor and the separators. */
const MAX_PUSH_BYTES = 4_000_000;

/** No UTF-16 code unit takes more bytes in UTF-8. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Takes as many of `pendingChanges` as fit in one request, and yields after each. */
export function* collectPushPage(
  pendingChanges: Iterable<Change>,
  maxChangeCount: number,
): Generator<void, Change[]> {
  const page: Change[] = [];
  let byteCount = 0;
  for (const change of pendingChanges) {
    byteCount += JSON.stringify(change).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > MAX_PUSH_BYTES && page.length > 0) break;
    page.push(change);
    if (page.length === maxChangeCount) break;
    yield;
  }
  return page;
}
