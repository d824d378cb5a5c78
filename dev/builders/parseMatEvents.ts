import type { MatEvent } from '@/domain/capture/matEvent';

/** Parses "L0 T200 L700": T is a takeoff and L a landing, with the mat's time in milliseconds. */
export function parseMatEvents(text: string): MatEvent[] {
  return text.split(' ').map(token => {
    if (!/^[TL][\d.]+$/.test(token)) throw new Error(`Invalid mat event token "${token}"`);
    return { type: token.startsWith('T') ? 'takeoff' : 'land', t: Number(token.slice(1)) };
  });
}
