/** Layout props of a control that floats over the map. */
export const FLOATING_SURFACE = {bg: 'page.floating', borderWidth: 1, borderColor: 'rule'} as const;

export const CARD_SURFACE = {radius: 'card', bg: 'surface', borderWidth: 1, borderColor: 'rule'} as const;
