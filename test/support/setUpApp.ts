import '@shopify/flash-list/jestSetup';
import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 20000});

// The cache's five-minute timers would keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, ms) => setTimeout(task, ms).unref(),
  setInterval: (task, ms) => setInterval(task, ms).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
