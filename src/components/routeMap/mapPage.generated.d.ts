/** The self-contained page that scripts/buildMapPage.js builds from page/. */
export const MAP_PAGE_HTML: string;
