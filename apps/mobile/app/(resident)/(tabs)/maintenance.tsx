export { MaintenanceScreen as default } from '../../../src/features/tickets/maintenance-screen';
