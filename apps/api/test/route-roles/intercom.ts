export const ROLES_BY_ROUTE = {
  'GET …/entry-photos': ['manager'],
  'GET …/photo-recalls': ['manager'],
  'POST …/visits/:visitId/answer': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/hang-up': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/unlock': ['resident', 'manager', 'concierge'],
  'POST …/visits/:visitId/dismiss': ['resident', 'manager', 'concierge'],
};
