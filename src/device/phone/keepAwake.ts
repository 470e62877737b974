import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** The phone has one switch, and stacked screens may each hold it. */
const holds = new Set<symbol>();

export function keepAwake(): () => void {
  const hold = Symbol('hold');
  holds.add(hold);
  activateKeepAwake();
  return () => {
    holds.delete(hold);
    if (holds.size === 0) deactivateKeepAwake();
  };
}
