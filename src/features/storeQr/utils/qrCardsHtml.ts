import { toString as renderQr } from 'qrcode';
import { lightPalette } from '@/common/tokens';

export interface QrCard {
  url: string;
  title: string;
  subtitle: string;
  caption: string;
}

/** A poster fills a page; table cards are printed four to a page. */
export type QrCardLayout = 'poster' | 'table-cards';

const { colors, tones } = lightPalette;

// Two rows of cards fit both A4 and US Letter.
const STYLE_SHEET = `
  @page { margin: 10mm; }
  * { box-sizing: border-box; margin: 0; }
  body { font-family: system-ui, Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  article {
    display: inline-flex; flex-direction: column; align-items: center; justify-content: center; gap: 2mm;
    width: 50%; height: 118mm; padding: 6mm; vertical-align: top; text-align: center; break-inside: avoid;
    border: 0.2mm dashed ${colors.inputBorder}; font-size: 12pt;
  }
  h1 { font-size: 2em; line-height: 1.15; }
  svg { width: 62mm; height: 62mm; flex: none; }
  strong { color: ${tones.success.color}; }
  .poster article { width: 100%; height: 236mm; border: 0; font-size: 19pt; }
  .poster svg { width: 135mm; height: 135mm; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

async function renderCard({ url, title, subtitle, caption }: QrCard): Promise<string> {
  return `<article>
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(subtitle)}</p>
    ${await renderQr(url, { type: 'svg' })}
    <strong>${escapeHtml(caption)}</strong>
  </article>`;
}

export async function buildQrCardsHtml(cards: QrCard[], layout: QrCardLayout, locale: string): Promise<string> {
  const renderedCards = await Promise.all(cards.map(renderCard));
  return `<!doctype html>
    <html lang="${escapeHtml(locale)}">
      <head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>
      <body class="${layout}">${renderedCards.join('')}</body>
    </html>`;
}
