import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { type ControllerRules, controllerRulesSchema } from '@foyer/contracts/controller-rules';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from '../parse-json';
import { readStateFile, replaceStateFile } from '../state/state-files';

const FILE_NAME = 'rules.json';
const FORMAT_VERSION = 1;

const rulesFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  controllerId: z.string(),
  rules: controllerRulesSchema,
});

/** The door's latest rules, kept across restarts. Emits "change" when the API sends new ones. */
export class RulesState extends EventEmitter<{ change: [] }> {
  /** null until the API has sent rules to this process. Only these can hold the door open. */
  confirmedRules: ControllerRules | null = null;
  private readonly enqueueSave = pLimit(1);

  private constructor(
    private readonly path: string,
    private readonly controllerId: string,
    /** The rules that would apply after a restart. */
    public savedRules: ControllerRules | null,
  ) {
    super();
  }

  /** Ignores a file that is unreadable or of another pairing: the next heartbeat replaces it. */
  static async open(stateDirectory: string, controllerId: string): Promise<RulesState> {
    const path = join(stateDirectory, FILE_NAME);
    const file = parseJson((await readStateFile(path)) ?? '', rulesFileSchema);
    const savedRules = file?.controllerId === controllerId ? file.rules : null;
    return new RulesState(path, controllerId, savedRules);
  }

  /** null if this pairing has never received rules. */
  get latestRules(): ControllerRules | null {
    return this.confirmedRules ?? this.savedRules;
  }

  applyRules(rules: ControllerRules): void {
    this.confirmedRules = rules;
    this.emit('change');
  }

  /** Writes nothing if the file is current. */
  saveRules(): Promise<void> {
    return this.enqueueSave(async () => {
      const { controllerId, confirmedRules: rules } = this;
      if (!rules || rules.digest === this.savedRules?.digest) return;
      const content = JSON.stringify({ formatVersion: FORMAT_VERSION, controllerId, rules });
      await replaceStateFile(this.path, `${content}\n`);
      this.savedRules = rules;
    });
  }
}
