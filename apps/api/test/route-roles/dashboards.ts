export const ROLES_BY_ROUTE = {
  'GET …/activity': ['resident', 'manager', 'concierge', 'technician'],
  'GET …/home': ['resident', 'manager', 'concierge', 'technician'],
  'GET …/overview': ['manager'],
  'GET …/overview/attention': ['manager'],
  'GET …/people': ['manager', 'concierge'],
  'GET …/people/:membershipId': ['manager', 'concierge'],
};
