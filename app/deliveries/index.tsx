export { DeliveriesScreen as default } from '@/components/purchasing/deliveries-screen';
