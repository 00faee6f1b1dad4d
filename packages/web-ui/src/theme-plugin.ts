import { COLOR_SCHEMES, type ColorScheme, RADII } from '@foyer/design-tokens';
import createPlugin from 'tailwindcss/plugin';

function toKebabCase(tokenName: string): string {
  return tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function getSchemeDeclarations(scheme: ColorScheme): Record<string, string> {
  const variables = Object.entries(COLOR_SCHEMES[scheme]).map(([name, color]) => [
    `--${toKebabCase(name)}`,
    color,
  ]);
  return { 'color-scheme': scheme, ...Object.fromEntries(variables) };
}

const COLOR_NAMES = Object.keys(COLOR_SCHEMES.light).map(toKebabCase);

/**
 * Exposes the design tokens to Tailwind at build time: `accentSubtle` becomes the variable
 * `--accent-subtle` and classes such as `bg-accent-subtle`. The scheme follows the system, and
 * `data-theme="light"` or `"dark"` on any element overrides it for that subtree.
 */
export default createPlugin(
  ({ addBase }) => {
    addBase({
      ':root': getSchemeDeclarations('light'),
      '@media screen and (prefers-color-scheme: dark)': { ':root': getSchemeDeclarations('dark') },
      '[data-theme="light"]': getSchemeDeclarations('light'),
      '@media screen': { '[data-theme="dark"]': getSchemeDeclarations('dark') },
    });
  },
  {
    theme: {
      extend: {
        colors: Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--${name})`])),
        borderRadius: Object.fromEntries(
          Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
        ),
      },
    },
  },
);
