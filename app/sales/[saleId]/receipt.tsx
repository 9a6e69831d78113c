export { ReceiptScreen as default } from '@/components/sales/receipt-screen';
