import { i18n } from '@foyer/contracts/i18n';
import { PRESS_GUARD_DURATION_MS } from '@foyer/design-tokens';
import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Button } from './button';
import { mergeClassNames } from './class-names';

const PLACEMENT_CLASSES = {
  // A narrow window shows it as a bottom sheet.
  center:
    'inset-0 mt-auto h-fit max-h-[92dvh] rounded-t-card border-t sm:m-auto sm:w-[92vw] sm:max-w-lg sm:rounded-control sm:border',
  right: 'inset-y-0 right-0 w-full max-w-lg border-l',
  left: 'inset-y-0 left-0 w-[20rem] max-w-full border-r',
};

export interface DialogProps {
  title: string;
  description?: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  placement?: keyof typeof PLACEMENT_CLASSES;
  role?: 'dialog' | 'alertdialog';
  className?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal that is open while it is mounted: `{isEditing && <Dialog … />}`. */
export function Dialog({
  title,
  description,
  footer,
  placement = 'center',
  role = 'dialog',
  className,
  onClose,
  children,
}: DialogProps): ReactElement {
  // Radix restores focus only to its own Trigger component, which a mounted-on-demand dialog lacks.
  const [opener] = useState(() => document.activeElement);
  const [openedAtMs] = useState(() => performance.now());
  const contentRef = useRef<HTMLDivElement>(null);

  /** The default target is the first button, where a repeated Enter could run a destructive action. */
  function setInitialFocus(event: Event): void {
    event.preventDefault();
    const firstField = contentRef.current?.querySelector<HTMLElement>(
      ':is(input, select, textarea):enabled:not([aria-hidden])',
    );
    (firstField ?? contentRef.current)?.focus();
  }

  /** A double click on the opener ends on the backdrop. */
  function preventEarlyDismissal(event: Event): void {
    if (performance.now() - openedAtMs < PRESS_GUARD_DURATION_MS) event.preventDefault();
  }

  function restoreFocus(): void {
    // The opener is gone when it was in a previous dialog, or in a row that has been removed. It is
    // the body when nothing had the focus, as after a page load.
    const hasOpener = opener?.isConnected && opener !== document.body;
    const target = hasOpener ? opener : document.querySelector('main');
    if (target instanceof HTMLElement) target.focus({ preventScroll: true });
  }

  return (
    <RadixDialog.Root open onOpenChange={() => onClose()}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 bg-scrim starting:opacity-0 motion-safe:transition-opacity print:hidden" />
        <RadixDialog.Content
          ref={contentRef}
          role={role}
          aria-modal
          {...(description ? {} : { 'aria-describedby': undefined })}
          onOpenAutoFocus={setInitialFocus}
          onPointerDownOutside={preventEarlyDismissal}
          onCloseAutoFocus={restoreFocus}
          className={mergeClassNames(
            'fixed z-40 flex flex-col overflow-y-auto bg-surface starting:opacity-0 shadow-card outline-none motion-safe:transition-opacity print:hidden',
            PLACEMENT_CLASSES[placement],
            className,
          )}
        >
          <div className="space-y-1.5 p-6 pb-4">
            <RadixDialog.Title className="pr-10 font-bold text-xl tracking-tight">
              {title}
            </RadixDialog.Title>
            {description && (
              <RadixDialog.Description asChild>
                <div className="text-sm text-text-muted">{description}</div>
              </RadixDialog.Description>
            )}
          </div>
          <div className="relative min-h-0 grow short:shrink-0 space-y-6 overflow-y-auto px-6 pt-1 pb-6 empty:pb-1">
            {children}
          </div>
          {footer && (
            <div className="flex flex-wrap justify-end gap-3 border-t px-6 py-4 max-sm:*:grow">
              {footer}
            </div>
          )}
          <Button
            variant="ghost"
            size="icon"
            aria-label={i18n.t('Close')}
            icon={<X aria-hidden />}
            className="absolute top-4 right-4 text-text-muted hover:bg-surface-muted"
            onClick={() => onClose()}
          />
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
