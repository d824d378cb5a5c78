/** A contact change. `t` is in milliseconds on the mat's own clock. */
export type MatEvent = { type: 'takeoff' | 'land'; t: number };
