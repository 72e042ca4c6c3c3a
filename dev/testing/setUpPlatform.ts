import { configure } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
setUpTests();
// React Native's mock lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });
configure({ asyncUtilTimeout: 10000 });

// Fake timers keep navigation and dialog animations from updating state outside act().
jest.useFakeTimers();
