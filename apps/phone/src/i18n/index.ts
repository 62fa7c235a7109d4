export * from './format';
export * from './texts';
export * from './translator';
export * from './wording';
