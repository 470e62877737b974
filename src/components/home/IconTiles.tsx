import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants';
import { useUser } from '@/hooks';
import { IconTile } from '../common';
import { ICON_TILES, tilesFor } from './tiles';

export function IconTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tiles = tilesFor(useUser(), ICON_TILES);
  return (
    <View style={styles.row}>
      {tiles.map(({ name, route, icon, tone }) => (
        <IconTile
          key={name}
          icon={icon}
          tone={tone}
          background={colors.card}
          width={`${100 / tiles.length}%`}
          label={t(`common.screens.${name}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -space.sm } });
