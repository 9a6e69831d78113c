export { StockScreen as default } from '@/components/products/stock-screen';
