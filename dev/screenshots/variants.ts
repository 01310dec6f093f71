import { type Language } from '@rigwright/domain';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  language: Language;
  isMainOnly: boolean;
  hasLargeText?: boolean;
}

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } };

const VARIANTS: Variant[] = [
  { name: 'light-en', ...PHONE, colorScheme: 'light', language: 'en', isMainOnly: false },
  { name: 'dark-da', ...PHONE, colorScheme: 'dark', language: 'da', isMainOnly: false },
  // The narrowest screen gets the longer Danish labels.
  { name: 'small', ...SMALL_PHONE, colorScheme: 'light', language: 'da', isMainOnly: true },
  { name: 'tablet', ...TABLET, colorScheme: 'light', language: 'en', isMainOnly: true },
  {
    name: 'large-text',
    ...PHONE,
    colorScheme: 'light',
    language: 'da',
    isMainOnly: true,
    hasLargeText: true,
  },
];

/** Returns the variants named in `names`, or all of them if `names` is empty. */
export function selectVariants(names: string[]): Variant[] {
  if (names.length === 0) return VARIANTS;
  return names.map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name);
    if (!variant) {
      const variantNames = VARIANTS.map((candidate) => candidate.name).join(', ');
      throw new Error(`--variant must be one of ${variantNames}, but is "${name}".`);
    }
    return variant;
  });
}
