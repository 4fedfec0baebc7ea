import type { HtmlTagDescriptor } from 'vite';
import {
  darkPalette,
  lightPalette,
  MAX_CONTENT_WIDTH,
  radius,
  shadows,
  spacing,
  type Palette,
} from '../../common/tokens.ts';

function toDeclarations(prefix: string, values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(
      ([name, value]) =>
        `--${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${typeof value === 'number' ? `${value}px` : value};`,
    )
    .join('');
}

function toColorDeclarations({ colors, tones }: Palette): string {
  // The member page's primary color is green; the staff app's blue is its `info` color.
  const memberTones = { ...tones, primary: tones.success, info: tones.primary };
  const toneColors = Object.entries(memberTones).flatMap(([name, { color, tint }]) => [
    [name, color],
    [`${name}Tint`, tint],
  ]);
  return toDeclarations('color', { ...colors, ...Object.fromEntries(toneColors), header: colors.memberHeader });
}

/** The design tokens as CSS variables, which Vite writes into index.html. */
export function getThemeTags(): HtmlTagDescriptor[] {
  const sizeDeclarations =
    toDeclarations('space', spacing) +
    toDeclarations('radius', radius) +
    toDeclarations('shadow', shadows) +
    toDeclarations('width', { content: MAX_CONTENT_WIDTH });
  const css = `:root{${sizeDeclarations}${toColorDeclarations(lightPalette)}}@media(prefers-color-scheme:dark){:root{${toColorDeclarations(darkPalette)}}}`;
  return [
    { tag: 'style', children: css, injectTo: 'head' },
    {
      tag: 'meta',
      attrs: { name: 'theme-color', media: '(prefers-color-scheme: dark)', content: darkPalette.colors.memberHeader },
      injectTo: 'head',
    },
    { tag: 'meta', attrs: { name: 'theme-color', content: lightPalette.colors.memberHeader }, injectTo: 'head' },
  ];
}
