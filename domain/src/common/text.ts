/** Returns `text` without the first half of a surrogate pair at its end, which a cut can leave there. */
export function removeSplitSurrogate(text: string): string {
  return text.replace(/[\ud800-\udbff]$/, '');
}

/** Returns `text`, or its first words and an ellipsis in at most `maxLength` UTF-16 units. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const wordBoundary = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = wordBoundary > maxLength / 2 ? wordBoundary : maxLength - 1;
  return `${removeSplitSurrogate(text.slice(0, endIndex)).replace(/[\s,;:]$/, '')}…`;
}

/** Drops case, spaces and separators, so that "ab-12345" equals "AB 12 345". */
export function normalizeSearchText(text: string | null): string {
  return (text ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,/·_‐-―-]/g, '');
}
