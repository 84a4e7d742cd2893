export const HOUR_HEIGHT = 36;

/** The width of the hour labels at the left of the week. */
export const GUTTER_WIDTH = 40;

/** Seven columns leave no room for the design system's smallest text. */
export const SMALL_TEXT_STYLE = { fontSize: 10, lineHeight: 13 };
