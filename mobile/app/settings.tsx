export { SettingsScreen as SettingsRoute } from '@/components/pages/settings/SettingsScreen';
