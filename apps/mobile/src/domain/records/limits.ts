export type NumberRange = { min: number; max: number };

/** Text lengths in code points. The server enforces the same values (server/openapi.yaml). */
export const MAX_NAME_LENGTH = 60;
export const MAX_BIB_LENGTH = 10;
export const MAX_NOTES_LENGTH = 2000;

export const MASS_KG_RANGE: NumberRange = { min: 20, max: 250 };
export const JUMP_COUNT_RANGE: NumberRange = { min: 1, max: 50 };
export const DURATION_SEC_RANGE: NumberRange = { min: 5, max: 60 };
export const REST_SEC_RANGE: NumberRange = { min: 0, max: 600 };
export const EQUIPMENT_HEIGHT_CM_RANGE: NumberRange = { min: 5, max: 150 };
