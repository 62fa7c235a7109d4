import { runQueueCommand, UsageError } from './entry-points/cli/safety-command';
import { SettingError } from './foundation/settings';

runQueueCommand(process.argv.slice(2), process.env).then(console.log, (error: unknown) => {
  console.error(error instanceof UsageError || error instanceof SettingError ? error.message : error);
  process.exitCode = 1;
});
