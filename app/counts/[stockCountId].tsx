export { CountDetailScreen as default } from '@/components/stock/count-detail-screen';
