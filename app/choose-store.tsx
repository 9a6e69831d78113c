export { StoresScreen as default } from '@/components/account/stores-screen';
