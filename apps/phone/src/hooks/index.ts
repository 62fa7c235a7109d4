export * from './use-action';
export * from './use-format';
export * from './use-language';
export * from './use-leave-guard';
export * from './use-load';
export * from './use-ports';
export * from './use-server-now';
