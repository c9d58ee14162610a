import {setTimeout as sleep} from 'node:timers/promises';
import {explainFailure} from '../../server/commands/explainFailure';
import type {Database} from '../../server/database/pool';
import {SIMULATOR_SOURCE, sourcesIn} from '../madeUpFacility';
import {createSimulator, type Simulator} from './simulator';

const STEP_MS = 2000;

interface Options {
  /** The SIMULATE setting. */
  wanted: boolean | undefined;
  loadedByDev: boolean;
  say: (line: string) => void;
}

/** Runs until the process ends. A spell of failures is reported once. */
async function keepStepping(simulator: Simulator, say: Options['say']) {
  let failing = false;
  for (;;) {
    await sleep(STEP_MS);
    try {
      await simulator.step();
      failing = false;
    } catch (error) {
      if (!failing) {
        say(
          `The clinic simulator is waiting. ${explainFailure(error) ?? error}`,
        );
      }
      failing = true;
    }
  }
}

/** Resolves once the clinics are online, or with null when the simulator stays off. */
export async function startSimulator(
  db: Database,
  {wanted, loadedByDev, say}: Options,
) {
  if (wanted ?? loadedByDev) {
    const simulator = createSimulator(db, () => new Date());
    await simulator.step();
    void keepStepping(simulator, say);
    return simulator;
  }
  if (wanted === undefined) {
    // It may be the production database, which `.env` names for `npm start` too.
    say(
      'The clinic simulator is off, as `npm run dev` did not load this directory. SIMULATE=1 lets it write made-up clinics, queues and slots there.',
    );
  } else if ((await sourcesIn(db)).has(SIMULATOR_SOURCE)) {
    say(
      'The clinic simulator is off. What it wrote to this database earlier stays.',
    );
  }
  return null;
}
