export { LockdownScreen as default } from '../../src/features/lockdown/lockdown-screen';
