export { SupplierDetailScreen as default } from '@/components/purchasing/supplier-detail-screen';
