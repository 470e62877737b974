import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants';
import { Inline } from './Layout';
import { Text } from './Text';

export interface TagLook {
  tone: Tone;
  icon: LucideIcon;
}

/** A status: a word and an icon as well as a colour. */
export function Tag({ label, tone, icon: Icon }: TagLook & { label: string }) {
  const { ink, tint } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
      <Icon size={14} color={ink} />
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
});
