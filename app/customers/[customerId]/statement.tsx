export { StatementScreen as default } from '@/components/credit/statement-screen';
