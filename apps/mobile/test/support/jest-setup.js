const { EventEmitter } = require('node:events');
const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');
const { Alert, AppState } = require('react-native');

// The first query of a file waits while Babel transforms the screen's modules.
configure({ asyncUtilTimeout: 60_000 });

// React captures a stack for each element and Reanimated for each worklet, which is slow at Jest's
// limit of 100 frames. jest-expo finds a native module's mock by the stack, so it needs some.
Error.stackTraceLimit = 10;

// React Native's preset wraps Date.now in a mock that records each of the scheduler's calls.
performance.now = Date.now;

// TanStack Query's garbage collection timers would keep the process alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

Alert.alert = jest.fn();

const appStateEmitter = new EventEmitter().setMaxListeners(0);
AppState.addEventListener = (event, listener) => {
  appStateEmitter.on(event, listener);
  return { remove: () => appStateEmitter.off(event, listener) };
};
AppState.emitChange = (status) => {
  AppState.currentState = status;
  appStateEmitter.emit('change', status);
};

beforeEach(() => {
  // Responses and timers update the app outside act(), and tests await them with findBy queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
});
