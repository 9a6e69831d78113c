export { CreditBookScreen as default } from '@/components/credit/credit-book-screen';
