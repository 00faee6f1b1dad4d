import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsAnswerRequested } from './call-store';

/** Completes the notification's Answer once the app is in the foreground, as the microphone requires. */
export function useRequestedAnswer(visitId: string, onAnswer: () => void): void {
  const isAnswerRequested = useIsAnswerRequested(visitId);
  const handleAnswer = useEffectEvent(onAnswer);

  useEffect(() => {
    if (!isAnswerRequested) return;

    function answerIfActive(): void {
      if (AppState.currentState !== 'active') return;
      subscription.remove();
      handleAnswer();
    }

    const subscription = AppState.addEventListener('change', answerIfActive);
    answerIfActive();
    return () => subscription.remove();
  }, [isAnswerRequested]);
}
