/** Returns `text`, or its first words and an ellipsis in at most `maxLength` UTF-16 units. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const wordBoundary = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = wordBoundary > maxLength / 2 ? wordBoundary : maxLength - 1;
  return `${text.slice(0, endIndex).replace(/[\s,;:\ud800-\udbff]$/, '')}…`;
}
