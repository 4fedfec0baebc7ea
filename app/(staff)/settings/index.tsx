export { SettingsScreen as default } from '@/src/features/store/components/settings/SettingsScreen';
