export { redirectSystemPath } from '../src/features/invites/pending-invite';
