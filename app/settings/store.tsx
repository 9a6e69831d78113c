export { StoreSettingsScreen as default } from '@/components/settings/store-settings-screen';
