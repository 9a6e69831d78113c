export { EditExpenseScreen as default } from '@/components/expenses/expense-form-screens';
