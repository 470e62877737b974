import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { REPORT_TYPES } from '@core/reports/records';
import { colors, space } from '@/constants';
import { Card, IconTile, Row, Rows } from '../common';
import { REPORTS } from './definitions';

/** The screen's width that each column needs, for its longest label to stay on one line. */
const COLUMN_WIDTH = 76;
const MOST_COLUMNS = 5;

/** Home's way to the nine reports. */
export function ReportGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(MOST_COLUMNS, Math.floor(width / (COLUMN_WIDTH * fontScale)));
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
            width={`${Math.floor(100 / columns)}%`}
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
