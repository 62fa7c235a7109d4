import { hash } from 'node:crypto';
import { EVENTS } from './base/event-log';
import type { SaleResult } from './sale';

/** The counts of all pools under their headings, and then what the run came to. */
export function summary(results: SaleResult[], elapsedSeconds: number): string {
  const totals = new Map<string, number>();
  for (const [event, count = 0] of results.flatMap(({ counts }) => Object.entries(counts))) {
    totals.set(event, (totals.get(event) ?? 0) + count);
  }
  const seen = (heading: string): string[] =>
    [...totals.keys()].filter((event) => event.startsWith(heading)).sort();
  const sections = Object.entries({ Applied: seen('Applied'), Refused: seen('Refused'), ...EVENTS }).flatMap(
    ([heading, events]) => [
      heading,
      ...events.map(
        (event) => `${String(totals.get(event) ?? 0).padStart(10)}  ${event.replace(`${heading}: `, '')}`,
      ),
    ],
  );

  const sizes = results.map(({ farmerCount }) => farmerCount).sort((a, b) => a - b);
  const farmerCount = sizes.reduce((sum, size) => sum + size, 0);
  const fingerprint = results
    .map((result) => result.fingerprint)
    .sort()
    .reduce((all, next) => hash('sha256', all + next).slice(0, next.length));
  return [
    ...sections,
    '',
    `Pools: ${results.length}, of ${sizes[0]} to ${sizes.at(-1)} farmers (${farmerCount} in all), in ${elapsedSeconds} s`,
    `Fingerprint: ${fingerprint}`,
    `Breaches: ${results.filter(({ breach }) => breach).length}`,
  ].join('\n');
}
