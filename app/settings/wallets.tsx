export { WalletsScreen as default } from '@/components/settings/wallets-screen';
