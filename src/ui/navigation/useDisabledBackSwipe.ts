import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Turns off iOS's back swipe while the calling component is mounted. */
export function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
