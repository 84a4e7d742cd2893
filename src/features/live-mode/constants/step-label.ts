/** A longer label takes the next smaller text variant, so that its card leaves room for the rest. */
export const MAX_LARGE_LABEL_LENGTH = 30;
