import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import type { DetailedRequestRow } from './household-requests.repository';
import type { HouseholdRequestRow } from './household-requests.tables';

export function describeRequest({
  kind,
  unit,
  displayName,
  requesterName,
}: DetailedRequestRow): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'household_request.title',
      message: 'Household request from {unitName}',
      values: { unitName: createUnitNameMessage(unit) },
    },
    body:
      kind === 'join'
        ? /* i18n */ {
            id: 'household_request.join_body',
            message: '{displayName} asks to join with the unit’s letter',
            values: { displayName },
          }
        : /* i18n */ {
            id: 'household_request.body',
            message: '{requesterName} asks to add {displayName}',
            values: { requesterName, displayName },
          },
  };
}

export function describeDecision({
  kind,
  state,
  displayName,
}: HouseholdRequestRow): NotificationMessages {
  const values = { displayName };
  if (state === 'declined') {
    return {
      title: /* i18n */ { id: 'household_declined.title', message: 'Household request declined' },
      body: /* i18n */ {
        id: 'household_declined.body',
        message: '{displayName} was not added. Ask your manager for details.',
        values,
      },
    };
  }
  const body =
    kind === 'invite'
      ? /* i18n */ {
          id: 'household_approved.invite_body',
          message: 'An invite is on its way to {displayName}',
          values,
        }
      : /* i18n */ {
          id: 'household_approved.body',
          message: '{displayName} is now part of your household',
          values,
        };
  return {
    title: /* i18n */ { id: 'household_approved.title', message: 'Household request approved' },
    body,
  };
}
