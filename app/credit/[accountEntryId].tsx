export { AccountEntryScreen as default } from '@/components/credit/account-entry-screen';
