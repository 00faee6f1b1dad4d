import { Button } from '@foyer/web-ui/button';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Dialog } from '@foyer/web-ui/dialog';
import { FoyerLogo, FoyerMark } from '@foyer/web-ui/foyer-mark';
import { Menu } from 'lucide-react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { NavigationGuardDialog } from '../../components/navigation-guard';
import { OfficeCalls } from '../calls/office-calls';
import { PrivacyPrompt } from '../privacy-policies/privacy-prompt';
import { useCommunity } from './community-context';
import { LinkedCommunityGuard } from './linked-community-guard';
import { PageGuard } from './page-guard';
import { Sidebar, type SidebarProps } from './sidebar';
import { usePortalSocket } from './use-portal-socket';

const MAIN_ELEMENT_ID = 'content';

interface PortalShellProps extends SidebarProps {
  children: ReactNode;
}

export function PortalShell({ children, ...sidebarProps }: PortalShellProps): ReactElement {
  const community = useCommunity();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const socket = usePortalSocket();

  return (
    <>
      <header className="sticky short:static top-0 z-30 print:hidden">
        <a
          href={`#${MAIN_ELEMENT_ID}`}
          className={getButtonClasses({ className: 'fixed -top-16 left-3 z-30 focus:top-3' })}
        >
          Skip to content
        </a>
        <div className="fixed inset-y-0 left-0 flex w-64 scroll-pb-16 flex-col gap-4 overflow-y-auto border-r bg-surface p-4 max-lg:hidden">
          <FoyerLogo />
          <Sidebar {...sidebarProps} />
        </div>
        <div className="flex items-center gap-3 border-b bg-surface px-5 py-2 lg:hidden">
          <FoyerMark className="size-8" />
          <p className="min-w-0 flex-1 truncate font-bold">{community.name}</p>
          <Button
            variant="secondary"
            icon={<Menu aria-hidden />}
            onClick={() => setIsMenuOpen(true)}
          >
            Menu
          </Button>
        </div>
      </header>
      {isMenuOpen && (
        <Dialog title="Menu" placement="left" onClose={() => setIsMenuOpen(false)}>
          <Sidebar {...sidebarProps} onNavigate={() => setIsMenuOpen(false)} />
        </Dialog>
      )}
      <NavigationGuardDialog />
      <main
        id={MAIN_ELEMENT_ID}
        tabIndex={-1}
        className="outline-none max-lg:**:scroll-mt-20 lg:pl-64 print:pl-0"
      >
        <div
          key={community.id}
          className="mx-auto flex max-w-7xl flex-col gap-6 p-5 lg:p-8 print:block print:max-w-none print:p-0"
        >
          <LinkedCommunityGuard>
            <PrivacyPrompt />
            <PageGuard>{children}</PageGuard>
          </LinkedCommunityGuard>
        </div>
      </main>
      {socket && <OfficeCalls socket={socket} />}
    </>
  );
}
