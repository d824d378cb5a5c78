import type { SharedFile } from '@dev/fakes/fakeCsvSharing';

/** Stands in for the share sheet. */
export function downloadFile({ fileName, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
