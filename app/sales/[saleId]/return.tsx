export { CreateReturnScreen as default } from '@/components/sales/create-return-screen';
