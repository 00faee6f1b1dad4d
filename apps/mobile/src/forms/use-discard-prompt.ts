import { confirmAction } from '@foyer/mobile-ui';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

// Every form of a screen receives the same action, and one answer applies to all of them.
const promptedActions = new WeakSet<object>();

/** Asks before the screen is closed by its header, a gesture or Android's back button. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (promptedActions.has(data.action)) return;
    promptedActions.add(data.action);
    const isConfirmed = await confirmAction({
      title: 'Discard changes?',
      message: 'What you entered won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
