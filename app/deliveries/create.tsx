export { CreateDeliveryScreen as default } from '@/components/purchasing/create-delivery-screen';
