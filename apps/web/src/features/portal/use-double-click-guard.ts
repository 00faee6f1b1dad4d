import { useEffect } from 'react';

/**
 * Discards the second click of a double click if the first has replaced the button or link under
 * the pointer, for example by opening or closing a dialog.
 */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    let firstControl: Element | null = null;
    let firstLabel: string | null | undefined;

    function handleClick(event: MouseEvent): void {
      const control = event.target instanceof Element ? event.target.closest('a, button') : null;
      const clickCount = event.detail;
      if (clickCount < 2) {
        firstControl = control;
        firstLabel = control?.textContent;
      } else if (control !== firstControl || control?.textContent !== firstLabel) {
        event.preventDefault();
        event.stopPropagation();
      }
    }

    window.addEventListener('click', handleClick, { capture: true });
    return () => window.removeEventListener('click', handleClick, { capture: true });
  }, []);
}
