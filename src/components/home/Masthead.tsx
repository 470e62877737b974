import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '@/constants';
import { useQueueItems, useUnsyncedCount, useUser, useWorkshop } from '@/hooks';
import { dotted } from '@/utils';
import { Inline, Stack, Text, Touchable } from '../common';
import { SyncTag } from '../offline';
import { ScanButton } from '../scan';

export function Masthead() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const workshop = useWorkshop();
  const items = useQueueItems();
  const unsynced = useUnsyncedCount();
  const who = user.roles.length === 1 ? t(`common.roles.${user.roles[0]}`) : user.name;

  return (
    <Inline gap="xs">
      <Inline fill spread wrap style={styles.line}>
        <Stack style={styles.brand}>
          <View style={styles.rule}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1}
              style={styles.wordmark}
            >
              TORCHSIDE
            </Text>
          </View>
          <Text variant="caption" quiet numberOfLines={1}>
            {dotted(workshop.name, who)}
          </Text>
        </Stack>
        {unsynced > 0 && (
          <Touchable onPress={() => navigation.navigate('OfflineData')} style={styles.unsynced}>
            <SyncTag items={items} count={unsynced} />
          </Touchable>
        )}
      </Inline>
      <ScanButton />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  brand: { flexGrow: 1, flexBasis: 140 },
  rule: {
    alignSelf: 'flex-start',
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.text,
  },
  wordmark: { letterSpacing: 4 },
  unsynced: { minHeight: size.touch, justifyContent: 'center' },
});
