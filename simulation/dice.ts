import { hash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type Range = readonly [min: number, max: number];
export type Weighted<Value> = readonly (readonly [weight: number, value: Value])[];

/** Random draws that follow from a name. Each actor has its own, so one's extra draw shifts nobody else's. */
export class Dice {
  private readonly generator: RandomGenerator;

  constructor(private readonly name: string) {
    const digest = hash('sha256', name, 'buffer');
    this.generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32BE(at)));
  }

  fork(name: string): Dice {
    return new Dice(`${this.name}/${name}`);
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
}
