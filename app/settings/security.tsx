export { SecurityScreen as default } from '@/components/security/security-screen';
