import { createResidentChange } from '../people';
import type { Change, Person, SimulationState } from '../simulation-state';

function markPinEnded(resident: Person, { personalPins, clock }: SimulationState): void {
  const currentPin = personalPins.find(({ owner, isEnded }) => owner === resident && !isEnded);
  if (!currentPin) return;
  currentPin.isEnded = true;
  currentPin.changedAtMs = clock.nowMs;
}

async function replacePin(owner: Person, state: SimulationState): Promise<void> {
  const { nowMs } = state.clock;
  const { pin } = (await state.community.manager.post(`${owner.path}/pin`).expect(201)).body;
  markPinEnded(owner, state);
  state.personalPins.push({ owner, pin, isEnded: false, createdAtMs: nowMs, changedAtMs: nowMs });
}

async function removePin(owner: Person, state: SimulationState): Promise<void> {
  await state.community.manager.delete(`${owner.path}/pin`).expect(204);
  markPinEnded(owner, state);
}

export const PIN_CHANGES: Record<string, Change> = {
  'new personal PIN': createResidentChange(replacePin),
  'removal of a personal PIN': createResidentChange(removePin, (resident, { personalPins }) =>
    personalPins.some(({ owner }) => owner === resident),
  ),
};
