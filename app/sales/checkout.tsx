export { CheckoutScreen as default } from '@/components/till/checkout-screen';
