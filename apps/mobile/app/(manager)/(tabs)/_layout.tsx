export { ManagerTabs as default } from '../../../src/navigation/manager-tabs';
