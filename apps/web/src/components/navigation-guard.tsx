import Link from 'next/link';
import { useRouter } from 'next/navigation';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';
import { DiscardDialog, type DiscardText } from './discard-dialog';

const CONFIRMED_TRAVERSAL = 'confirmed';

interface GuardState {
  dirtyFormCount: number;
  /** Runs if the user agrees to discard the edits. */
  pendingNavigation: (() => void) | null;
  dialogText?: DiscardText;
}

const useGuardState = create<GuardState>(() => ({ dirtyFormCount: 0, pendingNavigation: null }));

function hasUnsavedEdits(): boolean {
  return useGuardState.getState().dirtyFormCount > 0;
}

/** Runs `runNavigation` at once, or after a confirmation if the page has unsaved edits. */
export function confirmNavigation(runNavigation: () => void): void {
  if (hasUnsavedEdits()) useGuardState.setState({ pendingNavigation: runNavigation });
  else runNavigation();
}

function changeDirtyFormCount(delta: number, dialogText?: DiscardText): void {
  useGuardState.setState(({ dirtyFormCount }) => ({
    dirtyFormCount: dirtyFormCount + delta,
    pendingNavigation: null,
    dialogText,
  }));
}

function confirmTraversal(event: NavigateEvent): void {
  const isCancelableTraversal = event.navigationType === 'traverse' && event.cancelable;
  if (!isCancelableTraversal || event.hashChange || event.info === CONFIRMED_TRAVERSAL) return;
  event.preventDefault();
  const { key } = event.destination;
  confirmNavigation(() => window.navigation.traverseTo(key, { info: CONFIRMED_TRAVERSAL }));
}

/** While `isDirty` is true, leaving the page needs a confirmation. `dialogText` must be a constant. */
export function useNavigationGuard(isDirty: boolean, dialogText?: DiscardText): void {
  useEffect(() => {
    if (!isDirty) return;
    const controller = new AbortController();
    const { signal } = controller;
    changeDirtyFormCount(1, dialogText);
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    // A browser without the Navigation API cannot cancel Back or Forward.
    window.navigation?.addEventListener('navigate', confirmTraversal, { signal });
    return () => {
      controller.abort();
      changeDirtyFormCount(-1);
    };
  }, [isDirty, dialogText]);
}

/** A link that asks before it discards edits. */
export function GuardedLink({
  href,
  onNavigate,
  ...linkProps
}: ComponentProps<typeof Link> & { href: string }): ReactElement {
  const router = useRouter();

  function handleNavigate(event: { preventDefault: () => void }): void {
    onNavigate?.(event);
    const isCurrentUrl = href === window.location.pathname + window.location.search;
    if (isCurrentUrl || !hasUnsavedEdits()) return;
    event.preventDefault();
    confirmNavigation(() => router.push(href));
  }

  return <Link href={href} onNavigate={handleNavigate} {...linkProps} />;
}

export function NavigationGuardDialog(): ReactElement | null {
  const { pendingNavigation, dialogText } = useGuardState();
  if (!pendingNavigation) return null;
  const closeDialog = (): void => useGuardState.setState({ pendingNavigation: null });
  return (
    <DiscardDialog
      {...dialogText}
      onConfirm={() => {
        closeDialog();
        pendingNavigation();
      }}
      onClose={closeDialog}
    />
  );
}
