import type { TestServer } from './server';

/** Every row of every table of the product, as text, but for the record of uptime, which changes by itself. */
export async function dumpTables({ rows }: Pick<TestServer, 'rows'>) {
  const dump: Record<string, string[]> = {};
  for (const { tablename } of await rows(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'installation'`,
  )) {
    dump[tablename] = (await rows(`select t::text as row from "${tablename}" t order by 1`)).map(
      ({ row }) => row,
    );
  }
  return dump;
}
