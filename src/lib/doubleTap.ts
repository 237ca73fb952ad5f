/** Two taps this close are one hasty child's, and count once. */
export const DOUBLE_TAP_MS = 450;
