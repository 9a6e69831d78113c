export { ProductDetailScreen as default } from '@/components/products/product-detail-screen';
