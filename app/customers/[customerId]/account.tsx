export { AccountScreen as default } from '@/components/credit/account-screen';
