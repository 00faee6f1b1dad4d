export const ROLES_BY_ROUTE = {
  'POST …/photos': ['resident', 'manager', 'concierge', 'technician'],
};
