/** The phone app's sets of screens. A view grants nothing: permissions decide what a member may do. */
export const APP_VIEWS = ['resident', 'manager'] as const;
export type AppView = (typeof APP_VIEWS)[number];
