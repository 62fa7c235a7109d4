// Plays farmers and buyers below the screens, for the tests, the simulation, the benchmarks and the practice
// neighbours. docs/development.md has a table of its parts.

export * from './actor';
export * from './api-farmer';
export * from './buyer';
export * from './calls';
export * from './database';
export * from './free-port';
export * from './identity';
export * from './movable-clock';
export * from './next-action';
export * from './phone';
export * from './photos';
export * from './reply';
export * from './sale';
export * from './seeded-random';
export * from './server';
export * from './server-process';
export * from './terms';
export * from './tus';
