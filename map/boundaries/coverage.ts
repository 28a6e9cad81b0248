/** The span that the two satellites see, with a margin. Its longitudes run on past 180° W instead of wrapping. */
export const COVERAGE = {west: -237, east: 25, south: -84, north: 84};

/** The zooms at which more cities come in. */
export const CITY_ZOOMS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
