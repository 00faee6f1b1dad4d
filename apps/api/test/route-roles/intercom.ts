export const ROLES_BY_ROUTE = {
  'GET …/entry-photos': ['manager'],
  'GET …/photo-recalls': ['manager'],
  'GET …/ring-settings': ['resident', 'manager', 'concierge'],
  'PATCH …/ring-settings': ['resident', 'manager', 'concierge'],
  'POST …/test-calls': ['resident', 'manager', 'concierge'],
  'GET …/unreachable-units': ['manager', 'concierge'],
  'POST …/visits/:visitId/answer': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/reply': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/hang-up': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/unlock': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/dismiss': ['resident', 'manager', 'concierge'],
};
