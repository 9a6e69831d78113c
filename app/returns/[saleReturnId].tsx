export { ReturnScreen as default } from '@/components/sales/return-screen';
