import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** The way out of a full-screen drawing. It turns off iOS's swipe back, which would take every pan. */
export function useClose() {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return navigation.goBack;
}
