import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import type { ReactElement, ReactNode } from 'react';

interface MessagePageProps {
  title: ReactNode;
  message: ReactNode;
  children?: ReactNode;
}

export function MessagePage({ title, message, children }: MessagePageProps): ReactElement {
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col items-center justify-center gap-6 px-5 py-12 text-center">
      <FoyerMark className="size-16" />
      <div className="max-w-full space-y-2">
        <h1 className="text-balance font-bold text-3xl tracking-tight">{title}</h1>
        <p className="text-pretty text-text-muted">{message}</p>
      </div>
      {children}
    </main>
  );
}
