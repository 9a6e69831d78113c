export { MeScreen as default } from '@/components/settings/me-screen';
