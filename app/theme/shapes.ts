export const RADII = {input: 4, toast: 6, button: 8, card: 10, dialog: 16, sheet: 20, pill: 24} as const;
export type RadiusToken = keyof typeof RADII;

export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 720;
