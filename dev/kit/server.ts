import { buildServer, type Server, type ServerOptions } from '@crop-pool/server';

/** For servers whose data is thrown away. */
export const JWT_SECRET = '7c1f0b9a5e3d48c2a6f4e8d0b7193c5e2a4d6f8091b3c5d7';

export interface ServeOptions extends Partial<ServerOptions> {
  db: ServerOptions['db'];
  clock: ServerOptions['clock'];
  photoDir: string;
  port: number;
  /** The last moment at which Fastify takes more routes and hooks. */
  beforeListen?(server: Server): void;
}

export interface RunningServer extends Server {
  url: string;
  /** Cuts every connection. The database stays open. */
  stop(): Promise<void>;
}

/** The real server in this process, on loopback. */
export async function serve({ port, beforeListen, ...options }: ServeOptions): Promise<RunningServer> {
  const host = '127.0.0.1';
  const server = await buildServer({
    push: null,
    jwtSecret: JWT_SECRET,
    publicUrl: `http://${host}:${port}`,
    logger: { level: 'warn' },
    ...options,
  });
  const { app } = server;
  beforeListen?.(server);
  return {
    ...server,
    url: await server.listen({ port, host }),
    async stop() {
      for (const socket of app.websocketServer.clients) socket.terminate();
      // Again and again, because clients reconnect until the port has closed.
      const cutting = setInterval(() => app.server.closeAllConnections(), 20);
      await app.close().finally(() => clearInterval(cutting));
    },
  };
}
