import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10000 });

// Fake timers keep navigation and dialog animations from updating state outside act().
jest.useFakeTimers();
