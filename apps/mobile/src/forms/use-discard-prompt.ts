import { confirmAction } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

// Every form of a screen receives the same action, and one answer applies to all of them.
const promptedActions = new WeakSet<object>();

/** Asks before the screen is closed by its header, a gesture or Android's back button. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const { i18n } = useLingui();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (promptedActions.has(data.action)) return;
    promptedActions.add(data.action);
    const isConfirmed = await confirmAction({
      title: i18n.t('Discard changes?'),
      message: i18n.t('What you entered won’t be saved.'),
      confirmLabel: i18n.t('Discard'),
      cancelLabel: i18n.t('Keep editing'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
