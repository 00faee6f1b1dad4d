import type { Community } from '@foyer/contracts/communities';
import type { User } from '@foyer/contracts/users';
import { Button } from '@foyer/web-ui/button';
import { Select } from '@foyer/web-ui/select';
import { LogOut, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { confirmNavigation, GuardedLink } from '../../components/navigation-guard';
import { clearSearchParams } from '../../components/search-params';
import { useMembership } from './community-context';
import { JoinCommunityDialog } from './join-community-dialog';
import { ACCOUNT_HREF, listPermittedGroups, useCurrentHref } from './portal-pages';
import { selectCommunity } from './selected-community';
import { ThemeSwitch } from './theme-switch';

export interface SidebarProps {
  user: User;
  /** Every community whose staff `user` is on. */
  communities: Community[];
  onSignOut: () => void;
  onNavigate?: () => void;
}

function switchCommunity(communityId: string): void {
  // The filters and the open panel name records of the previous community.
  clearSearchParams();
  selectCommunity(communityId);
}

export function Sidebar({ user, communities, onSignOut, onNavigate }: SidebarProps): ReactElement {
  const membership = useMembership();
  const { community } = membership;

  const currentHref = useCurrentHref();

  return (
    <div className="flex flex-1 flex-col gap-4">
      {communities.length > 1 ? (
        <Select
          label="Switch community"
          isLabelHidden
          value={community.id}
          options={communities.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={({ target: { value } }) => confirmNavigation(() => switchCommunity(value))}
        />
      ) : (
        <p className="rounded-panel bg-background px-3 py-2.5 font-semibold text-sm">
          {community.name}
        </p>
      )}
      <nav aria-label="Portal" className="flex-1 space-y-4">
        {listPermittedGroups(membership).map(({ title, links }) => (
          <div key={title}>
            <p className="px-3 pb-1 font-bold text-[0.6875rem] text-text-muted uppercase tracking-wider">
              {title}
            </p>
            <ul>
              {links.map(({ href, label, icon: Icon }) => (
                <li key={href}>
                  <GuardedLink
                    href={href}
                    aria-current={href === currentHref ? 'page' : undefined}
                    className="flex min-h-8 pointer-coarse:min-h-11 items-center gap-3 rounded-panel px-3 py-1.5 text-sm hover:bg-surface-muted focus-visible:-outline-offset-2 aria-[current]:bg-accent-subtle aria-[current]:font-semibold aria-[current]:text-accent"
                    onNavigate={onNavigate}
                  >
                    <Icon aria-hidden className="size-4.5 shrink-0" strokeWidth={1.75} />
                    {label}
                  </GuardedLink>
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
      <DialogButton
        variant="ghost"
        className="justify-start px-3"
        icon={<Plus aria-hidden />}
        renderDialog={(onClose) => <JoinCommunityDialog onClose={onClose} />}
      >
        Join a community
      </DialogButton>
      <ThemeSwitch />
      <div className="flex items-center gap-2 border-t pt-2 lg:sticky lg:-bottom-4 lg:-mb-4 lg:bg-surface lg:pb-2">
        <GuardedLink
          href={ACCOUNT_HREF}
          aria-current={currentHref === ACCOUNT_HREF ? 'page' : undefined}
          className="min-w-0 flex-1 rounded-panel px-3 py-1.5 hover:bg-surface-muted focus-visible:-outline-offset-2"
          onNavigate={onNavigate}
        >
          <p className="sr-only">Your account</p>
          <p className="truncate font-semibold text-sm">{user.displayName}</p>
          <p className="truncate text-text-muted text-xs">{user.email ?? user.phone}</p>
        </GuardedLink>
        <Button
          variant="ghost"
          size="icon"
          aria-label="Sign out"
          title="Sign out"
          icon={<LogOut aria-hidden />}
          onClick={() => confirmNavigation(onSignOut)}
        />
      </div>
    </div>
  );
}
