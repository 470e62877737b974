export * from './dates';
export * from './errors';
export * from './figures';
export * from './machineChoice';
export * from './clockTime';
export * from './shopToday';
