export { JoinScreen as default } from '@/components/account/join-screen';
