export { CreateReturnScreen as default } from '@/components/sales/return-screens';
