export * from './colors';
export * from './layout';
export * from './mark';
export * from './typography';
