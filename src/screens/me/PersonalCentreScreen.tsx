import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Card, IconBadge, Row, Rows, Screen } from '@/components/common';
import { PhoneRow, ProfileCard, SignOutButton } from '@/components/me';
import { useUnsyncedCount } from '@/hooks';

export function PersonalCentreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsynced = useUnsyncedCount();

  return (
    <Screen tab title={t('common.screens.personalCentre')}>
      <ProfileCard />
      <Card>
        <Rows>
          <PhoneRow />
          <Row
            title={t('common.screens.offlineData')}
            detail={
              unsynced > 0 ? t('offline.unsynced', { count: unsynced }) : t('offline.allSynced')
            }
            leading={<IconBadge icon={CloudUpload} tone="warning" />}
            onPress={() => navigation.navigate('OfflineData')}
          />
          <Row
            title={t('common.screens.settings')}
            leading={<IconBadge icon={Settings} tone="info" />}
            onPress={() => navigation.navigate('Settings')}
          />
        </Rows>
      </Card>
      <SignOutButton />
    </Screen>
  );
}
