import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { selectCommunity } from './selection-store';

export function useSwitchCommunity(): (communityId: string) => void {
  const navigation = useNavigation();
  return (communityId) => {
    // The reset remounts the tabs, so that no screen keeps state of the previous community.
    navigation.dispatch(CommonActions.reset({ routes: [{ name: '(tabs)' }] }));
    selectCommunity(communityId);
  };
}
