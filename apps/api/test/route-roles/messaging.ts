export const ROLES_BY_ROUTE = {
  'GET …/notifications': ['resident', 'manager', 'concierge', 'technician'],
  'POST …/notifications/read': ['resident', 'manager', 'concierge', 'technician'],
  'POST …/notifications/:notificationId/read': ['resident', 'manager', 'concierge', 'technician'],
};
