export { ResidentTabs as default } from '../../../src/navigation/resident-tabs';
