export { LoyaltySettingsScreen as default } from '@/components/settings/loyalty-settings-screen';
