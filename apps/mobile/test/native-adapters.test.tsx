import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppRegistry, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { nativeCallMedia } from '../src/adapters/call-media';
import { nativeCallNotifier } from '../src/adapters/call-notifier';
import { nativeFileUploader } from '../src/adapters/file-uploader';
import { createNativeForegroundService } from '../src/adapters/foreground-service';
import { NativeVideoPlayer } from '../src/adapters/video-player';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-incall-manager', () => ({ start: jest.fn() }));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() } }));
jest.mock('expo-file-system', () => {
  class File {}
  File.prototype.upload = jest.fn();
  return { File, UploadType: {} };
});

describe('NativeVideoPlayer', () => {
  function renderPlayer(isInterrupted) {
    render(
      <NativeVideoPlayer
        url="https://foyer.test/master.m3u8"
        startPositionS={0}
        isInterrupted={isInterrupted}
      />,
    );
  }

  it('manages the audio session while it plays', () => {
    renderPlayer(false);

    expect(screen.root).toHaveProp('disableAudioSessionManagement', false);
  });

  it('leaves the audio session to a call that interrupts it', () => {
    renderPlayer(true);

    expect(screen.root).toHaveProp('disableAudioSessionManagement', true);
  });
});

describe('nativeFileUploader', () => {
  it.each([
    ['image/jpeg', 'foreground'],
    ['video/quicktime', 'background'],
  ])('sends %s in a %s session', async (mimeType, expectedSessionType) => {
    await nativeFileUploader.uploadFile({
      url: 'https://foyer.test/upload',
      file: { uri: 'file:///picked', mimeType },
    });

    expect(File.prototype.upload).toHaveBeenCalledWith(
      'https://foyer.test/upload',
      expect.objectContaining({ sessionType: expectedSessionType }),
    );
  });
});

if (Platform.OS === 'android') {
  it('asks for a headset’s permission before it starts call audio on Android 12', async () => {
    Object.defineProperty(Platform, 'Version', { configurable: true, value: 31 });
    const steps = [];
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (name) => steps.push(name));
    InCallManager.start.mockImplementation(() => steps.push('start'));

    await nativeCallMedia.startAudio();

    expect(steps).toEqual(['android.permission.BLUETOOTH_CONNECT', 'start']);
  });

  // The library's own JavaScript validates every option. Only its native module is a mock.
  describe('on react-native-notify-kit', () => {
    const SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task';
    const CONTENT = { title: 'Ready for visitors', body: 'This phone rings.' };
    const nativeModule = {
      getConstants: () => ({ ANDROID_API_LEVEL: 34 }),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      cancelAllNotificationsWithIds: jest.fn(async () => {}),
      createChannel: jest.fn(async () => {}),
      createTriggerNotification: jest.fn(async () => {}),
      displayNotification: jest.fn(async () => {}),
    };

    beforeAll(() => {
      NativeModules.NotifeeApiModule = nativeModule;
    });

    async function showCall(body) {
      await nativeCallNotifier.showCall({
        id: 'visit',
        title: 'Visitor calling',
        body,
        timeoutMs: 30_000,
      });
      return nativeModule.displayNotification.mock.lastCall[0];
    }

    it('a call rings on its own channel until it times out', async () => {
      const { android } = await showCall('Front gate');

      expect(android).toMatchObject({ channelId: 'calls', loopSound: true, timeoutAfter: 30_000 });
    });

    it('a kiosk’s name is not parsed as HTML', async () => {
      expect((await showCall('<b>Gate</b> & yard')).body).toBe('&lt;b>Gate&lt;/b> &amp; yard');
    });

    it('a wake starts the service by an exact alarm and by a periodic job', async () => {
      await createNativeForegroundService().scheduleWake(CONTENT);

      expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
        [{ android: { asForegroundService: true } }, { alarmManager: { type: 3 } }],
        [{ android: { asForegroundService: true } }, { interval: 15, timeUnit: 'MINUTES' }],
      ]);
    });

    it('a service that a wake has started is updated under that notification’s id', async () => {
      const service = createNativeForegroundService();
      AppRegistry.startHeadlessTask(1, SERVICE_TASK_KEY, { notification: { id: 'service-alarm' } });

      await service.runService(['specialUse', 'connectedDevice'], CONTENT);

      expect(nativeModule.displayNotification.mock.calls).toMatchObject([
        [{ id: 'service-alarm' }],
      ]);
    });
  });
}
