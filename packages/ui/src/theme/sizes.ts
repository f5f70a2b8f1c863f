export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 14, lg: 18, xl: 26, pill: 999 } as const;

/** `target` is the minimum width and height of a touch target. */
export const SIZE = { target: 44, row: 52, button: 54 } as const;

export const TRANSITION_DURATION_MS = 220;
