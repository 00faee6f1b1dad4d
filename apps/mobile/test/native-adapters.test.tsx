import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { nativeFileUploader } from '../src/adapters/file-uploader';
import { NativeVideoPlayer } from '../src/adapters/video-player';

jest.mock('react-native-video', () => 'Video');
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
