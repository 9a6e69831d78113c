export { TillScreen as default } from '@/components/till/till-screen';
