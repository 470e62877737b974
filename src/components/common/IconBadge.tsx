import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, size, tones, type Tone } from '@/constants';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  /** In place of the tone's tint. */
  background?: string;
}

export function IconBadge({ icon: Icon, tone, background }: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: background ?? tones[tone].tint }]}>
      <Icon size={size.icon} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
