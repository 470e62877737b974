import { useFocusEffect } from '@react-navigation/native';
import { runtime } from '@/lib';

/** Keeps the display on while the calling screen has navigation focus. */
export const useKeepAwake = () => useFocusEffect(runtime().device.keepAwake);
