import { mergeClassNames } from '@foyer/web-ui/class-names';
import type { ComponentProps, ReactElement } from 'react';

/** Fills the display. `data-kiosk-screen` makes the stylesheet scale the page to the display's size. */
export function KioskLayout({ className, children }: ComponentProps<'main'>): ReactElement {
  return (
    <main
      data-kiosk-screen
      className={mergeClassNames(
        'flex h-dvh min-h-124 touch-manipulation select-none flex-col gap-6 small-kiosk:gap-3 p-8 small-kiosk:p-4',
        className,
      )}
    >
      {children}
    </main>
  );
}
