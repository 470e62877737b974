import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '@/constants';
import { Inline, Stack } from './Layout';
import type { TagLook } from './Tag';
import { Text } from './Text';

export interface TimelineEntry extends TagLook {
  key: string;
  title: string;
  detail?: string;
  time?: string;
  /** A step that is still to come. */
  ahead?: boolean;
  /** Under the detail: a tag, a photo or a button. */
  extra?: ReactNode;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  return (
    <View role="list">
      {entries.map(({ key, title, detail, time, tone, icon: Icon, ahead, extra }, index) => {
        const last = index === entries.length - 1;
        return (
          <View key={key} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, !ahead && { backgroundColor: tones[tone].ink }]}>
                <Icon size={16} color={ahead ? colors.quiet : colors.onDark} />
              </View>
              {!last && <View style={styles.line} />}
            </View>
            <Stack fill gap="xs" style={!last && styles.spaced}>
              <View>
                <Inline spread wrap style={styles.title}>
                  <Text variant="strong" quiet={ahead}>
                    {title}
                  </Text>
                  {time ? (
                    <Text variant="caption" quiet>
                      {time}
                    </Text>
                  ) : null}
                </Inline>
                {detail ? <Text quiet>{detail}</Text> : null}
              </View>
              {extra}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.fieldLine },
  title: { rowGap: 0 },
  spaced: { paddingBottom: space.lg },
});
