import { isSameDay } from 'date-fns/isSameDay';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Flame from 'lucide-react-native/icons/flame';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Machine } from '@core/dispatch/records';
import { isOnline, machineObstacle, suits } from '@core/dispatch/rules';
import type { NestingJob } from '@core/jobs/records';
import type { Instant } from '@core/shop/time';
import { IconBadge, Inline, Stack, Tag, Text, Touchable } from '@/components/common';
import { colors, radius, space } from '@/constants';
import { useOffline, useSettings } from '@/stores';
import { dotted, formatDateTime, formatTime } from '@/utils';

const ICONS = { plasma: Zap, flame: Flame, laser: Crosshair };

interface Props {
  job: NestingJob;
  machine: Machine;
  now: Instant;
  /** Makes the card one of a group to choose from. */
  choice?: { chosen: boolean; onChoose(): void };
}

function describeObstacle({ job, machine, now }: Props, t: TFunction) {
  const { control, lastSeenAt } = machine;
  switch (machineObstacle(job, machine, now)) {
    case 'wrongMachineType':
      return t(`dispatch.machine.needs.${job.machineType}`);
    case 'wrongControl':
      return t('dispatch.machine.wrongControl', { has: control, needs: job.control });
    case 'machineOffline': {
      if (lastSeenAt === null) return t('dispatch.machine.neverSeen');
      const format = isSameDay(lastSeenAt, now) ? formatTime : formatDateTime;
      return t('dispatch.machine.offlineSince', { time: format(lastSeenAt) });
    }
    default:
      return null;
  }
}

export function MachineCard(props: Props) {
  const { job, machine, now, choice } = props;
  const { t } = useTranslation();
  const isDefault = useSettings(settings => settings.machineId === machine.id);
  const isPhoneOffline = useOffline();
  const isCompatible = suits(job, machine);
  // An offline phone has only a stale copy of the machine's link status.
  const obstacle = isCompatible && isPhoneOffline ? null : describeObstacle(props, t);
  const remark = obstacle ?? (isDefault && t('dispatch.machine.yourDefault'));
  const linkTag = isOnline(machine, now) ? (
    <Tag label={t('dispatch.machine.online')} tone="good" icon={Wifi} />
  ) : (
    <Tag label={t('dispatch.machine.offline')} tone="neutral" icon={WifiOff} />
  );

  const content = (
    <>
      <IconBadge icon={ICONS[machine.type]} tone={obstacle ? 'neutral' : 'danger'} />
      <Stack fill>
        <Inline spread wrap>
          <Text variant="heading" quiet={obstacle !== null}>
            {machine.code}
          </Text>
          {isCompatible && !isPhoneOffline && linkTag}
        </Inline>
        <Text quiet>{dotted(t(`common.machineTypes.${machine.type}`), remark)}</Text>
      </Stack>
    </>
  );
  if (!choice) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={choice.chosen}
      disabled={obstacle !== null}
      onPress={choice.onChoose}
      style={[styles.card, choice.chosen && styles.chosen]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.text },
});
