import { type Page } from 'playwright-core';

import { maxFontScales, typography, type TextVariant } from '../../src/theme/typography';

const FONT_SCALE = 2;

/**
 * Doubles the text that is on `page`, up to the theme's limit for each size. React Native for Web always
 * reports a `fontScale` of 1, so layouts that read it are drawn as for normal text.
 */
export async function enlargeText(page: Page): Promise<void> {
  const scaleByFontSize = Object.fromEntries(
    Object.entries(maxFontScales).map(([variant, scale]) => [
      typography[variant as TextVariant].fontSize,
      scale,
    ]),
  );
  await page.evaluate(
    ({ scales, defaultScale }) => {
      const selector = ':is([dir="auto"], input, textarea):not([data-enlarged])';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        // An icon is a glyph of an icon font, and keeps its size on a device too.
        if (/ionicons/i.test(fontFamily)) continue;
        const scale = scales[parseFloat(fontSize)] ?? defaultScale;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        element.dataset.enlarged = 'true';
      }
    },
    { scales: scaleByFontSize, defaultScale: FONT_SCALE },
  );
}
