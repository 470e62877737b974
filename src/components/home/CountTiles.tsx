import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { stationOf } from '@core/flow/rules';
import { colors, radius, space, tones } from '@/constants';
import { useCount, useStations, useUser, useWorkshop } from '@/hooks';
import { approvalsQuery } from '@/services/approvals';
import { heldStockQuery, incomingSlipsQuery } from '@/services/flowSources';
import { jobsQuery, OPEN_JOBS } from '@/services/jobSources';
import { IconBadge, Text, Touchable } from '../common';
import { COUNT_TILES, tilesFor } from './tiles';

type Name = (typeof COUNT_TILES)[number]['name'];

/** Reads only for the tiles that show. */
function useCounts(shown: Name[]): Record<Name, number | undefined> {
  const user = useUser();
  const workshop = useWorkshop();
  const station = stationOf(user, useStations().data ?? []);
  return {
    jobs: useCount(shown.includes('jobs') ? jobsQuery(workshop.id, OPEN_JOBS) : null),
    partIssue: useCount(shown.includes('partIssue') && station ? heldStockQuery(station.id) : null),
    partReceipt: useCount(
      shown.includes('partReceipt') && user.stationId ? incomingSlipsQuery(user.stationId) : null,
    ),
    approvals: useCount(approvalsQuery(user, 'pending')),
  };
}

export function CountTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tiles = tilesFor(useUser(), COUNT_TILES);
  const counts = useCounts(tiles.map(tile => tile.name));

  return (
    <View style={styles.tiles}>
      {tiles.map(({ name, route, icon, tone }) => (
        <Touchable key={name} onPress={() => navigation.navigate(route)} style={styles.tile}>
          <View style={styles.countRow}>
            <Text variant="label" color={tones[tone].ink}>
              <Text variant="title" color={tones[tone].ink}>
                {counts[name] ?? '–'}
              </Text>{' '}
              {t(`home.counts.${name}`, { count: counts[name] ?? 0 })}
            </Text>
            <IconBadge icon={icon} tone={tone} />
          </View>
          <Text variant="strong">{t(`common.screens.${name}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.xs,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
