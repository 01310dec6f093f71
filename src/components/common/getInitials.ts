/** Returns the initials of the first and last word of `name`. Of an email address, only the local part counts. */
export function getInitials(name: string): string {
  const [localPart = ''] = name.split('@');
  const initials = localPart
    .split(/[\s._]+/)
    .map((word) => Array.from(word)[0])
    .filter((initial) => initial !== undefined);

  return initials
    .filter((_, index) => index === 0 || index === initials.length - 1)
    .join('')
    .toUpperCase();
}
