export * from './format';
export * from './translator';
export * from './wording';
