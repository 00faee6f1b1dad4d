export { redirectSystemPath } from '../src/navigation/system-links';
