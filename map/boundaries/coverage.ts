/** The area that the two satellites cover, with a margin. Longitudes continue past 180° W without wrapping. */
export const COVERAGE = {west: -237, east: 25, south: -84, north: 84};

/** Each of these zooms adds more cities. */
export const CITY_ZOOMS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
