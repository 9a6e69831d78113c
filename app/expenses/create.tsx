export { CreateExpenseScreen as default } from '@/components/expenses/expense-form-screens';
