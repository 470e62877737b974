import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '@/constants';
import type { JobView } from '@/hooks';
import { Card, Text, Touchable } from '../common';
import { PlateSummary } from '../transfer';
import { useJobSteps } from './useJobSteps';

const DOTS = { done: tones.good.ink, next: colors.accent, later: colors.line };

export function JobSteps({ view }: { view: JobView }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.steps}>
        {useJobSteps(view.job).map(({ name, label, icon, open, done, next }) => {
          const state = done ? 'done' : next ? 'next' : 'later';
          const Icon = done ? Check : icon;
          return (
            <Touchable
              key={name}
              aria-label={t(`jobs.step.${state}`, { label })}
              onPress={open}
              style={styles.step}
            >
              <View style={[styles.dot, { backgroundColor: DOTS[state] }]}>
                <Icon size={18} color={state === 'later' ? colors.quiet : colors.onDark} />
              </View>
              <Text variant="label" quiet={state === 'later'} centred>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <PlateSummary view={view} />
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs, marginHorizontal: -space.sm },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
  dot: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
