import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { REPORT_TYPES } from '@core/reports/records';
import { colors, space } from '@/constants';
import { Card, IconTile, Row, Rows } from '../common';
import { REPORTS } from './definitions';

/** Below this window width, the longest label wraps in a five-column grid. */
const MIN_FIVE_COLUMN_WIDTH = 380;

/** The Report Management card on Home, with one tile for each report. */
export function ReportGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= MIN_FIVE_COLUMN_WIDTH * fontScale ? 5 : 3;
  return (
    <Card>
      <Rows>
        <Row title={t('common.screens.reports')} onPress={() => navigation.navigate('Reports')} />
      </Rows>
      <View style={styles.tiles}>
        {REPORT_TYPES.map(type => (
          <IconTile
            key={type}
            label={t(`reports.types.${type}.tile`)}
            icon={REPORTS[type].icon}
            tone="neutral"
            background={colors.ground}
            width={`${Math.floor(100 / columnCount)}%`}
            onPress={() => navigation.navigate('Report', { type })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, margin: -space.sm },
});
