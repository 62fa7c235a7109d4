import type { AccessRule } from '@crop-pool/core';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';

export interface RouteRule extends AccessRule {
  summary: string;
  /** Set on the JSON routes, for the OpenAPI file. */
  input?: z.ZodObject;
  answers?: Record<number, z.ZodType>;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    rule?: RouteRule;
  }
}

export interface Route {
  method: string;
  url: string;
  rule: RouteRule;
}

/** Lists routes as they are added, and stops the server from starting if one does not say who may use it. */
export function collectRoutes(app: FastifyInstance): Route[] {
  const routes: Route[] = [];
  app.addHook('onRoute', ({ method: methods, url, config }) => {
    for (const method of [methods].flat()) {
      if (method === 'OPTIONS') continue;
      if (!config?.rule) throw new Error(`${method} ${url} has no access rule`);
      routes.push({ method, url, rule: config.rule });
    }
  });
  return routes;
}
