const { EventEmitter } = require('node:events');
const { notifyManager, timeoutManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');
const { Alert, AppState } = require('react-native');

// The first query of a file waits while Babel transforms the screen's modules.
configure({ asyncUtilTimeout: 30_000 });

// TanStack Query notifies components from a timer, outside the test's own act() scopes.
notifyManager.setNotifyFunction((notify) => void act(notify));

// Its garbage collection timers would keep the process alive for minutes after the last test.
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
  AppState.currentState = 'active';
});
