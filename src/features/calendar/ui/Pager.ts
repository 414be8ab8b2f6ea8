import type { ReactNode } from 'react';

/**
 * Horizontal pages that fill the parent, in reading direction. Indexes are integers without a lower bound.
 * Only the page at `pageIndex` and its two neighbours are rendered.
 */
export interface PagerProps {
  pageIndex: number;
  lastPageIndex: number;
  renderPage: (pageIndex: number) => ReactNode;
  /** Reports a swipe. A change of `pageIndex` is not reported back. */
  onPageChange: (pageIndex: number) => void;
}
