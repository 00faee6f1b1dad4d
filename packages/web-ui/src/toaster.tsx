import { i18n } from '@foyer/contracts/i18n';
import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Toaster as SonnerToaster } from 'sonner';

export { toast } from 'sonner';

export function Toaster(): ReactElement {
  return (
    <SonnerToaster
      customAriaLabel={i18n.t('Notifications')}
      position="bottom-center"
      // Clears the buttons of a bottom sheet.
      mobileOffset={{ bottom: 88 }}
      className="font-sans! print:hidden"
      icons={{
        success: <CircleCheck aria-hidden className="size-5 text-success" />,
        error: <CircleAlert aria-hidden className="size-5 text-danger" />,
      }}
      toastOptions={{
        unstyled: true,
        className:
          'flex w-full items-center gap-3 rounded-panel border bg-surface-raised p-4 text-sm text-text shadow-lg data-[expanded=false]:data-[front=false]:*:invisible',
      }}
    />
  );
}
