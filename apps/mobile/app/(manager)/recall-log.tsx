export { RecallLogScreen as default } from '../../src/features/entry-photos/recall-log-screen';
