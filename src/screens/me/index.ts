export { OfflineDataScreen } from './OfflineDataScreen';
export { PersonalCentreScreen } from './PersonalCentreScreen';
export { SettingsScreen } from './SettingsScreen';
