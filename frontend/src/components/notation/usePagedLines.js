import { useEffect, useState } from 'react';

function useFollowedLine(lineIndex, linesPerPage, setPageIndex) {
  const pageIndex = Math.floor(lineIndex / linesPerPage);
  useEffect(() => {
    if (pageIndex >= 0) setPageIndex(pageIndex);
  }, [pageIndex, setPageIndex]);
}

/**
 * Splits a long piece into pages, because every mounted line holds a bitmap on Android. The page turns when one of the
 * three line indexes (-1 for none) moves to another page, and the user can turn it in between.
 */
export default function usePagedLines(lines, linesPerPage, { passageLineIndex, selectedLineIndex, currentLineIndex }) {
  const [requestedPageIndex, setPageIndex] = useState(0);
  useFollowedLine(passageLineIndex, linesPerPage, setPageIndex);
  useFollowedLine(selectedLineIndex, linesPerPage, setPageIndex);
  useFollowedLine(currentLineIndex, linesPerPage, setPageIndex);

  const pageCount = Math.ceil(lines.length / linesPerPage);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageLines = lines.slice(pageIndex * linesPerPage, (pageIndex + 1) * linesPerPage);
  return { pageLines, pageIndex, pageCount, setPageIndex };
}
