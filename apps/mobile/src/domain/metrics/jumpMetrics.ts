const GRAVITY_M_PER_S2 = 9.81;

/** Flight-time method: h = g·t²/8. The result is unrounded. */
export function computeHeightCm(airMs: number): number {
  const airSec = airMs / 1000;
  return ((GRAVITY_M_PER_S2 * airSec ** 2) / 8) * 100;
}

/** Reactive strength index: height in metres per second of ground contact. The result is unrounded. */
export function computeRsi(airMs: number, groundMs: number): number {
  const heightM = computeHeightCm(airMs) / 100;
  return heightM / (groundMs / 1000);
}
