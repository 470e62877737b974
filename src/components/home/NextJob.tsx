import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OPEN_STATUSES } from '@core/jobs/rules';
import { colors, radius, size, space } from '@/constants';
import { useJobs, useMachines, useWorkshop } from '@/hooks';
import { OPEN_JOBS } from '@/services/jobSources';
import { useSettings } from '@/stores';
import { dotted, formatMm } from '@/utils';
import { Inline, Stack, Text, Touchable } from '../common';
import { NestThumbnail } from '../drawing';

/** The open job that is due first, for the default machine if it has any. */
function useNextJob() {
  const workshop = useWorkshop();
  const machineId = useSettings(settings => settings.machineId);
  const machine = useMachines(workshop.id).data?.find(({ id }) => id === machineId);
  const open = useJobs(workshop.id, OPEN_JOBS)
    .data?.map(({ job }) => job)
    .filter(job => OPEN_STATUSES.includes(job.status));
  return open?.find(job => [machine?.id, machine?.type].includes(job.machineFilter)) ?? open?.[0];
}

export function NextJob() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useNextJob();
  if (!job) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Job', { jobId: job.id })} style={styles.card}>
      <View style={styles.nest}>
        <NestThumbnail job={job} />
      </View>
      <Inline style={styles.caption}>
        <Stack fill>
          <Text variant="caption" color={colors.onDarkQuiet}>
            {t('home.next')}
          </Text>
          <Text variant="heading" color={colors.onDark}>
            {dotted(job.jobNo, job.plateMaterial, formatMm(job.nominalThickness))}
          </Text>
        </Stack>
        <View style={styles.go}>
          <ArrowRight size={size.icon} color={colors.onDark} />
        </View>
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.canvas, overflow: 'hidden' },
  nest: { aspectRatio: 2, margin: space.xs },
  caption: { paddingHorizontal: space.lg, paddingBottom: space.md },
  go: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
