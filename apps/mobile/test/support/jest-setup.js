const { EventEmitter } = require('node:events');
const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');
const { Alert, AppState } = require('react-native');

// The first query of a file waits while Babel transforms the screen's modules.
configure({ asyncUtilTimeout: 15_000 });

// TanStack Query notifies components from a timer, outside the test's own act() scopes.
notifyManager.setNotifyFunction((notify) => void act(notify));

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
