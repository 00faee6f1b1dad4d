import { Card } from '@foyer/web-ui/card';
import { FoyerLogo } from '@foyer/web-ui/foyer-mark';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

/** Says what the user is signing in for. */
export const AuthLabelContext = createContext('Management portal');

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  return (
    <main className="mx-auto flex min-h-dvh max-w-lg flex-col items-center justify-center gap-8 px-5 py-12">
      <FoyerLogo />
      <Card className="flex w-full flex-col gap-6 sm:p-10">
        <div className="space-y-2">
          <p className="font-bold text-accent text-xs uppercase tracking-wider">
            {use(AuthLabelContext)}
          </p>
          <h1 className="font-bold text-3xl tracking-tight">{title}</h1>
          <p className="text-pretty text-text-muted">{message}</p>
        </div>
        {children}
      </Card>
    </main>
  );
}
