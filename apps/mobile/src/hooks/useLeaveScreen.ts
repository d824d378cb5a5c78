import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back from the current screen. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    // A double tap would otherwise also leave the previous screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
