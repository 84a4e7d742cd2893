export { FinanceMonthScreen as default } from '@/features/finance';
