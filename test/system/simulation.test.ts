import { beforeAll, describe, expect, it } from 'vitest';
import type { SimulationReport } from '../support/simulation/recorder';
import { runSimulation } from '../support/simulation/run-simulation';

const SIMULATION_TIMEOUT_MS = 600_000;

// The API parses rosters in a child process, which inherits this TypeScript loader.
process.execArgv.push('--import', '@swc-node/register/esm-register');

describe('in a simulated quarter', () => {
  let failures: SimulationReport['failures'];

  beforeAll(async () => {
    ({ failures } = await runSimulation({ seed: 2, dayInterval: 6, stepsPerDay: 3 }));
  }, SIMULATION_TIMEOUT_MS);

  it('no door opens for someone who may not enter', () => {
    expect(failures.wrongOpenings).toEqual([]);
  });

  it('no working door refuses someone who may enter', () => {
    expect(failures.wrongRefusals).toEqual([]);
  });

  it('every answer says what the door did', () => {
    expect(failures.wrongAnswers).toEqual([]);
  });

  it('every pulse has an access event', () => {
    expect(failures.pulsesWithoutEvent).toEqual([]);
  });

  it('the access log has no opening twice, and none without a pulse', () => {
    expect(failures.eventsWithoutPulse).toEqual([]);
  });

  it('every kind of change, outage, grant and denial occurs', () => {
    expect(failures.missingCases).toEqual([]);
  });
});
