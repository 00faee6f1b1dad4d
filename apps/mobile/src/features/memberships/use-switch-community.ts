import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { selectCommunity } from './selection-store';

export function useSwitchCommunity(): (communityId: string) => void {
  const navigation = useNavigation();
  return (communityId) => {
    // The reset remounts the tabs, so that no screen keeps state of the previous community.
    // With a partial state, the unmounting tab navigator would restore the previous routes.
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 0, routes: [{ name: '(tabs)', key: randomUUID() }] }),
    );
    selectCommunity(communityId);
  };
}
