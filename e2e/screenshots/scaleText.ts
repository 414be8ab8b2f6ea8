import type { Page } from '@playwright/test';
import typography from '../../src/shared/theme/typography.json';

/** Imitates the system's text size setting, which a browser lacks, with the caps that the phone applies. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  const rules = Object.entries(typography).map(([variant, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale);
    return `.text-${variant} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
  });
  await page.addStyleTag({ content: rules.join('\n') });
}
