import { useTicketAssignees, useUpdateTickets } from '@foyer/api-client/tickets';
import { TICKET_PRIORITY_OPTIONS } from '@foyer/contracts/ticket-labels';
import type { Ticket } from '@foyer/contracts/tickets';
import { Card, ChipGroup, QueryState, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScreenChangeGuard } from '../../navigation/screen-change-guard';
import { useCurrentMembership } from '../memberships/current-membership';

export function AssignmentCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { communityId } = useCurrentMembership();
  const assigneesQuery = useTicketAssignees(communityId);
  const update = useUpdateTickets(communityId, [ticket.id]);
  const { assigneeId, priority } = { ...ticket, ...(update.isPending && update.variables) };
  return (
    <Card>
      <QueryState query={assigneesQuery}>
        {(assignees) => (
          <ChipGroup
            label="Assignee"
            options={[
              { value: '', label: 'Nobody' },
              ...assignees.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={assigneeId ?? ''}
            onChange={(value) => update.mutate({ assigneeId: value || null })}
          />
        )}
      </QueryState>
      <ChipGroup
        label="Priority"
        options={TICKET_PRIORITY_OPTIONS}
        value={priority}
        onChange={(value) => update.mutate({ priority: value })}
      />
      <ScreenChangeGuard />
    </Card>
  );
}

export function PermissionSwitch({ ticket }: { ticket: Ticket }): ReactElement {
  const { i18n } = useLingui();
  const update = useUpdateTickets(useCurrentMembership().communityId, [ticket.id]);
  const { permissionToEnter } = { ...ticket, ...(update.isPending && update.variables) };
  return (
    <View>
      <RowGroup>
        <SwitchRow
          title={i18n.t('Permission to enter')}
          subtitle={i18n.t('Staff may come in while nobody is home')}
          value={permissionToEnter}
          disabled={update.isPending}
          onValueChange={(value) => update.mutate({ permissionToEnter: value })}
        />
      </RowGroup>
      <ScreenChangeGuard />
    </View>
  );
}
