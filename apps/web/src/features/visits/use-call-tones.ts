import { useEffect } from 'react';
import type { CallPhase } from './visitor-call';

const NOTE_INTERVAL_SECONDS = 0.2;
const NOTE_DURATION_SECONDS = 0.7;
const RINGBACK_INTERVAL_MS = 2500;
const FAILURE_NOTES_HZ = [440, 349];

const NOTES_HZ: Record<CallPhase, number[]> = {
  calling: [659, 523],
  connected: [784],
  door_open: [523, 659, 784, 1047],
  ended: [392],
  unavailable: FAILURE_NOTES_HZ,
  no_answer: FAILURE_NOTES_HZ,
  rate_limited: FAILURE_NOTES_HZ,
  failed: FAILURE_NOTES_HZ,
};

// Created at the first call, because browsers allow audio only after a tap.
let audioContext: AudioContext | undefined;

function playNotes(frequenciesHz: number[]): void {
  audioContext ??= new AudioContext();
  void audioContext.resume();
  for (const [index, frequency] of frequenciesHz.entries()) {
    const startTime = audioContext.currentTime + index * NOTE_INTERVAL_SECONDS;
    const endTime = startTime + NOTE_DURATION_SECONDS;
    const oscillator = new OscillatorNode(audioContext, { frequency });
    const envelope = new GainNode(audioContext);
    envelope.gain.setValueAtTime(0.2, startTime).exponentialRampToValueAtTime(0.001, endTime);
    oscillator.connect(envelope).connect(audioContext.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  }
}

/** Plays a chime as each phase begins, and repeats it while the call rings. */
export function useCallTones(phase: CallPhase): void {
  useEffect(() => {
    playNotes(NOTES_HZ[phase]);
    if (phase !== 'calling') return;
    const timer = setInterval(() => playNotes(NOTES_HZ.calling), RINGBACK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase]);
}
