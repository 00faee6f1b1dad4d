import { COLOR_SCHEMES, type Colors, MARK } from '@foyer/design-tokens';

function createRootRule(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);
  return `:root { ${declarations.join(' ')} }`;
}

export function createThemeCss(): string {
  const { light, dark } = COLOR_SCHEMES;
  return `${createRootRule(light)} @media (prefers-color-scheme: dark) { ${createRootRule(dark)} }`;
}

export function createMarkSvg(): string {
  const { accent, onAccent } = COLOR_SCHEMES.light;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}">
    <rect width="100%" height="100%" rx="${MARK.cornerRadius}" fill="${accent}" />
    <path d="${MARK.path}" fill="${onAccent}" />
  </svg>`;
}
