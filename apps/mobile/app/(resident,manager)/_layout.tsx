export { MemberStack as default } from '../../src/navigation/member-stack';

// A screen that is opened by a link gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
