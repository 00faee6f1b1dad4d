import type { BackendState } from '../backend-state';

export function startApi(state: BackendState) {
  return state.startApi();
}

export function stopApi(state: BackendState) {
  return state.stopApi();
}

export function runQuery({ api }: BackendState, text: string, values: unknown[]) {
  return api.runQuery(text, values);
}

export function listMessages({ api }: BackendState, recipient: string) {
  return api.outbox.messages.filter((message) => message.to === recipient);
}

export function getSignInCode({ api }: BackendState, recipient: string) {
  const code = api.outbox.findSignInCode(recipient);
  if (!code) throw new Error(`The last message to ${recipient} holds no sign-in code`);
  return code;
}

export async function setTime(state: BackendState, timeMs: number) {
  state.clockOffsetMs = timeMs - Date.now();
  // A restart sends a heartbeat, which renews lastSeenAt and the controller's sample of the clock.
  for (const hardware of state.hardwareByDoorId.values()) {
    if (!hardware.isRunning) continue;
    await hardware.startController();
    await hardware.waitUntilOnline();
  }
}

export async function resetState(state: BackendState) {
  await state.removeAllHardware();
  state.clockOffsetMs = 0;
  await state.startApi();
}
