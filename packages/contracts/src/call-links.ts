/** The fragment of a test call's link. It grants nothing, and the page sends it to no server. */
export const TEST_CALL_TOKEN = 'test';
