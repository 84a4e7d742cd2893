import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 5_000 });

// React's development build captures a stack for every element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
