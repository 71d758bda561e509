/**
 * Lengths are CSS pixels on an 816 × 1056 US Letter page. Every block has a fixed height, so the
 * page breaks do not depend on the renderer or its fonts.
 */
export const PAGE_WIDTH = 816;
/** Less than the sheet's height, so that rounding in a print scale cannot add an empty sheet. */
export const PAGE_HEIGHT = 1036;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const PAGE_HEADER_HEIGHT = 34;
export const PAGE_FOOTER_HEIGHT = 26;
export const CONTENT_HEIGHT =
  PAGE_HEIGHT - PAGE_MARGIN - PAGE_HEADER_HEIGHT - PAGE_FOOTER_HEIGHT - 16;

export interface Block {
  html: string;
  height: number;
  /** Keeps the block on the same page as the next one. */
  keepsWithNext?: boolean;
}

/** Fills pages of `pageHeight` in order. No block may be taller than a page. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = 0;
  let group: Block[] = [];
  let groupHeight = 0;

  blocks.forEach((block, index) => {
    group.push(block);
    groupHeight += block.height;
    const next = blocks[index + 1];
    if (block.keepsWithNext && next && groupHeight + next.height <= pageHeight) return;
    if (usedHeight + groupHeight > pageHeight) {
      pages.push(page);
      page = [];
      usedHeight = 0;
    }
    page.push(...group);
    usedHeight += groupHeight;
    group = [];
    groupHeight = 0;
  });
  return page.length > 0 ? [...pages, page] : pages;
}
