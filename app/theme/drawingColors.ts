/** By the name that a screen reader speaks. The map page outlines each stroke in a dark color, so all of them show on white cloud. */
export const DRAWING_COLORS = {Yellow: '#FFE033', Red: '#FF3B30', Magenta: '#FF3DF2', Cyan: '#2EE6FF', White: '#FFFFFF'} as const;
