import { config } from 'chai';
import { clientChecks } from './client';
import { engineChecks } from './engine';
import { vectorChecks } from './vectors';

// A failure then prints both values whole.
config.truncateThreshold = 0;

const CHECKS = Object.entries({ ...engineChecks, ...vectorChecks, ...clientChecks });

export default async function runChecks() {
  let failedCount = 0;
  for (const [name, check] of CHECKS) {
    try {
      await check();
      console.log(`ok      ${name}`);
    } catch (error: any) {
      failedCount++;
      console.log(`FAILED  ${name}\n${error.stack}\n${error.cause?.stack ?? ''}`);
    }
  }
  if (failedCount > 0) throw new Error(`${failedCount} of ${CHECKS.length} checks failed`);
  return `${CHECKS.length} checks passed on Hermes.`;
}
