import { hash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type Range = readonly [min: number, max: number];
export type Weighted<Value> = readonly (readonly [weight: number, value: Value])[];

/** Random draws that follow from a name. Give each actor a `fork`, so that its draws do not shift the others'. */
export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(private readonly name: string) {
    const digest = hash('sha256', name, 'buffer');
    this.generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32BE(at)));
  }

  fork(name: string): SeededRandom {
    return new SeededRandom(`${this.name}/${name}`);
  }

  /** Both ends included. */
  int(min: number, max: number): number {
    return uniformInt(this.generator, Math.floor(min), Math.floor(max));
  }

  chance(probability: number): boolean {
    return uniformFloat64(this.generator) < probability;
  }

  /** `values` must not be empty. */
  pick<const Value>(values: readonly Value[]): Value {
    return values[this.int(0, values.length - 1)] as Value;
  }

  /** Weights are whole numbers. */
  weighted<const Value>(choices: Weighted<Value>): Value {
    let left = this.int(
      1,
      choices.reduce((sum, [weight]) => sum + weight, 0),
    );
    return choices.find(([weight]) => (left -= weight) <= 0)?.[1] as Value;
  }

  within(ranges: Weighted<Range>): number {
    return this.int(...this.weighted(ranges));
  }

  bytes(length: number): Uint8Array {
    return Uint8Array.from({ length }, () => this.int(0, 255));
  }

  uuid(): string {
    return [4, 2, 2, 2, 6].map((length) => Buffer.from(this.bytes(length)).toString('hex')).join('-');
  }
}
