/** Layout values, in points, for props that take a number and no class name. */
export const SCREEN_MARGIN = 20;
export const SECTION_GAP = 14;
export const MAX_CONTENT_WIDTH = 640;
