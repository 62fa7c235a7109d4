export * from './farmer-api';
export * from './farmer-error';
export * from './ports';
export * from './state';
