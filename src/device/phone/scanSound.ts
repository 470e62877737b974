import { Platform } from 'react-native';
import Sound from 'react-native-sound';

let beep: Sound | undefined;

export function playScanSound(): void {
  if (beep) {
    beep.play();
    return;
  }
  // By default iOS would stop whatever else is playing. Android mixes without being asked.
  if (Platform.OS === 'ios') Sound.setCategory('Ambient');
  beep = new Sound('scan_beep.wav', Sound.MAIN_BUNDLE, () => beep?.play());
}
