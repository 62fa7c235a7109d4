import type { QUERIES, QueryInput, QueryName, QueryResult } from '@crop-pool/core';
import type { FarmerCaller } from '../../entry-points/http/callers';
import type { Services } from '../services/services';

/** Answers one of `QUERIES`. */
export type Reader<Name extends QueryName> = (
  services: Services,
  caller: (typeof QUERIES)[Name]['who'] extends 'anyone' ? { address: string } : FarmerCaller,
  input: QueryInput<Name>,
) => Promise<QueryResult<Name>>;
