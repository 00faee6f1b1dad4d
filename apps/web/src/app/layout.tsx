import '@foyer/web-ui/styles.css';
import { COLOR_SCHEMES } from '@foyer/design-tokens';
import type { Metadata, Viewport } from 'next';
import localFont from 'next/font/local';
import type { ReactElement, ReactNode } from 'react';
import { LanguageProvider } from '../features/languages/language-provider';

const plusJakartaSans = localFont({
  src: '../../../../node_modules/@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2',
  weight: '200 800',
  variable: '--font-plus-jakarta-sans',
});

export const metadata: Metadata = {
  title: { default: 'Foyer', template: '%s · Foyer' },
  description: 'Door access, visitor entry and resident services for apartment buildings.',
};

export const viewport: Viewport = {
  themeColor: [
    { media: '(prefers-color-scheme: light)', color: COLOR_SCHEMES.light.background },
    { media: '(prefers-color-scheme: dark)', color: COLOR_SCHEMES.dark.background },
  ],
};

/** The key page downloads whatever this layout imports, so other providers go in nested layouts. */
export default function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    // A nested layout's theme switch may set data-theme on this element before hydration.
    <html lang="en" className={plusJakartaSans.variable} suppressHydrationWarning>
      <body>
        <LanguageProvider>{children}</LanguageProvider>
      </body>
    </html>
  );
}
