export * from './clock';
export * from './foreground';
export * from './http';
export * from './sockets';
