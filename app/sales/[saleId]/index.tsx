export { SaleDetailScreen as default } from '@/components/sales/sale-detail-screen';
