export { SettingsScreen as default } from '@/pages/settings/ui/settings-screen';
