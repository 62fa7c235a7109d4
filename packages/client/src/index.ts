export * from './farmer-api';
export * from './farmer-error';
export * from './ports';
export * from './state';
export * from './selectors/actions';
export * from './selectors/next-step';
export * from './selectors/pool';
export * from './selectors/reminders';
