export { DeliveryDetailScreen as default } from '@/components/purchasing/delivery-detail-screen';
