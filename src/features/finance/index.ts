export { FinanceMonthScreen } from './screens/FinanceMonthScreen';
export { FinanceScreen } from './screens/FinanceScreen';
