export * from './colors';
export * from './layout';
export * from './statuses';
export * from './typography';
