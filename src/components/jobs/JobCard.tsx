import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OPEN_STATUSES } from '@core/jobs/rules';
import { colors, radius } from '@/constants';
import { useOpensOffline, useProjectName, useToday } from '@/hooks';
import type { QueuedJob } from '@/services/queuedJob';
import { dotted, formatDay, formatMm } from '@/utils';
import { Card, Inline, Stack, Text } from '../common';
import { NestThumbnail } from '../drawing';
import { SyncTag } from '../offline';
import { StatusTag } from './StatusTag';

export function JobCard({ job, unsent }: QueuedJob) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProjectName(job.projectId);
  const opensOffline = useOpensOffline(job);
  const today = useToday();
  const dueDay = OPEN_STATUSES.includes(job.status) ? job.dueDay : null;
  const overdue = Boolean(dueDay && today && dueDay < today);
  const pieces =
    job.reportIds.length > 0
      ? t('jobs.cutOf', { cut: job.cutQty, planned: job.plannedQty })
      : t('common.pieces', { count: job.plannedQty });

  return (
    <Card
      title={job.jobNo}
      aside={<StatusTag status={job.status} />}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    >
      <Inline gap="md">
        <View style={styles.thumbnail}>
          <NestThumbnail job={job} />
        </View>
        <Stack fill>
          <Text variant="strong">{dotted(job.plateMaterial, formatMm(job.nominalThickness))}</Text>
          <Text quiet>
            {dotted(project, job.machine?.code ?? t(`common.machineTypes.${job.machineType}`))}
          </Text>
          <Text quiet>{dotted(pieces, opensOffline && t('jobs.savedOffline'))}</Text>
          {dueDay && (
            <Text color={overdue ? colors.accent : colors.quiet}>
              {t(overdue ? 'jobs.overdue' : 'jobs.due', { day: formatDay(dueDay) })}
            </Text>
          )}
        </Stack>
      </Inline>
      {unsent.length > 0 && (
        <Inline>
          <SyncTag items={unsent} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '36%',
    maxWidth: 180,
    aspectRatio: 1.55,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
});
