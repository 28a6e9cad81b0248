/** The whole map page as one HTML document. `npm run build:map` writes it. */
export const MAP_PAGE_HTML: string;
