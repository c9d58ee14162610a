import {config as loadEnvFile} from 'dotenv';
import {explainFailure} from './explainFailure';

/** Runs a command with `.env` loaded. A known fault ends it with one plain message. */
export function runCommand(command: () => Promise<void>): void {
  loadEnvFile({quiet: true});
  command().catch((error: unknown) => {
    console.error(explainFailure(error) ?? error);
    process.exit(1);
  });
}
