import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import type { ShortcutPress } from '../../adapters/launcher-shortcuts';

const TOKEN_KEY = 'foyer.shortcutToken';

// Serializes the read-modify-write of TOKEN_KEY.
const enqueueRotation = pLimit(1);

/**
 * Returns the secret that the shortcuts must carry, and calls `onPress` for a press that has it.
 * It changes at each mount and press, so neither a forged nor a repeated press opens a door.
 */
export function useShortcutToken(onPress: (shortcutId: string) => void): string | undefined {
  const { launcherShortcuts, crashReporter } = useAdapters();
  const [token, setToken] = useState<string>();
  const handleValidPress = useEffectEvent(onPress);

  useEffect(() => {
    async function rotateToken(press: ShortcutPress | undefined): Promise<void> {
      const expectedToken = await AsyncStorage.getItem(TOKEN_KEY);
      const nextToken = randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, nextToken);
      setToken(nextToken);
      if (expectedToken !== null && press?.token === expectedToken) handleValidPress(press.id);
    }

    function handlePress(press: ShortcutPress | undefined): void {
      enqueueRotation(rotateToken, press).catch(crashReporter.reportError);
    }

    launcherShortcuts.getLaunchPress().then(handlePress, crashReporter.reportError);
    return launcherShortcuts.addPressListener(handlePress);
  }, [launcherShortcuts, crashReporter]);

  return token;
}
