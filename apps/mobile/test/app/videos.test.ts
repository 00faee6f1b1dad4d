import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { COMMUNITY_ID, createManagerMembership } from '../support/factories';
import { createErrorReply, createPage, withholdReply } from '../support/fake-api';
import {
  enterText,
  fireViewEvent,
  pressAlertButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createCall } from '../support/render-ringing-app';

const LIST_ROUTE = 'GET /communities/{communityId}/videos';
const VIDEO_ROUTE = 'GET /communities/{communityId}/videos/{videoId}';
const UPLOADS_ROUTE = 'GET /communities/{communityId}/video-uploads';
const UPLOAD_ROUTE = 'POST /communities/{communityId}/videos';
const DELETE_ROUTE = 'DELETE /communities/{communityId}/videos/{videoId}';

const VIDEO = {
  id: '00000000-0000-4000-8000-000000000010',
  communityId: COMMUNITY_ID,
  title: 'Lobby tour',
  state: 'ready',
  failureReason: null,
  durationS: 65,
  aspectRatio: 16 / 9,
  posterUrl: '/api/v1/files/first/poster.jpg',
  playbackUrl: '/api/v1/files/first/master.m3u8',
  createdAt: '2020-03-05T20:00:00.000Z',
};
const RENEWED_VIDEO = {
  ...VIDEO,
  title: 'Renewed',
  playbackUrl: '/api/v1/files/second/master.m3u8',
};
const PROCESSING_VIDEO = { ...VIDEO, state: 'processing', durationS: null, posterUrl: null };

describe('the Media Center', () => {
  async function openMediaCenter(videos) {
    const replies = { [LIST_ROUTE]: createPage(videos), [VIDEO_ROUTE]: VIDEO };
    await renderApp({ path: '/community', replies });
    await pressControl('tab', /^Media/);
  }

  it('has an empty state', async () => {
    await openMediaCenter([]);

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it('plays a video from its signed HLS address', async () => {
    await openMediaCenter([VIDEO]);

    await pressButton('Play Lobby tour, 1:05, Mar 5, 2020');

    expect(await screen.findByTestId('video-player')).toHaveProp(
      'url',
      'https://foyer.test/api/v1/files/first/master.m3u8',
    );
  });
});

describe('the player', () => {
  function openPlayer(reply = VIDEO) {
    return renderApp({ path: `/videos/${VIDEO.id}`, replies: { [VIDEO_ROUTE]: reply } });
  }

  it('keeps its address when the video is refetched', async () => {
    const { api, socket } = await openPlayer();
    await fireViewEvent('video-player', 'progress', 12);
    api.setReply(VIDEO_ROUTE, RENEWED_VIDEO);

    await socket.simulateEvent('videos:update', { communityId: COMMUNITY_ID });

    await screen.findByText('Renewed');
    expect(screen.getByTestId('video-player').props).toMatchObject({
      url: 'https://foyer.test/api/v1/files/first/master.m3u8',
      startPositionS: 0,
    });
  });

  it('retries from the same position with a renewed address', async () => {
    const { api } = await openPlayer();
    await fireViewEvent('video-player', 'progress', 12);
    await fireViewEvent('video-player', 'error');
    api.setReply(VIDEO_ROUTE, RENEWED_VIDEO);

    await pressButton('Retry');

    expect((await screen.findByTestId('video-player')).props).toMatchObject({
      url: 'https://foyer.test/api/v1/files/second/master.m3u8',
      startPositionS: 12,
    });
  });

  describe('during a kiosk call', () => {
    const call = createCall();

    it('is paused and not unmounted, which would stop the ringtone', async () => {
      const { socket } = await openPlayer();
      await screen.findByTestId('video-player');

      await socket.simulateEvent('call:ring', call);

      const player = screen.getByTestId('video-player', { includeHiddenElements: true });
      expect(player).toHaveProp('isInterrupted', true);
    });

    it('resumes afterwards', async () => {
      const { socket } = await openPlayer();
      await screen.findByTestId('video-player');
      await socket.simulateEvent('call:ring', call);

      await socket.simulateEvent('call:ended', { visitId: call.visit.id, callState: 'declined' });

      expect(screen.getByTestId('video-player')).toHaveProp('isInterrupted', false);
    });
  });

  it('says that a deleted video is gone', async () => {
    await openPlayer(createErrorReply(404, { code: 'not_found', reason: 'Not found' }));

    expect(await screen.findByText('This video is no longer available')).toBeOnTheScreen();
  });
});

describe('a manager', () => {
  async function openVideoList(videos, replies = {}) {
    const app = await renderApp({
      path: '/posts',
      memberships: [createManagerMembership()],
      replies: { [UPLOADS_ROUTE]: createPage(videos), ...replies },
    });
    await pressControl('tab', 'Videos');
    return app;
  }

  async function openUploadForm(uploadReply = withholdReply) {
    const app = await openVideoList([], { [UPLOAD_ROUTE]: uploadReply });
    await pressButton('Upload a video');
    return app;
  }

  async function submitVideo() {
    await pressButton('Choose a video');
    await enterText('Title', 'Pool & spa');
    await pressButton('Upload');
  }

  it('sees an uploaded video as processing', async () => {
    const { api } = await openUploadForm(PROCESSING_VIDEO);
    api.setReply(UPLOADS_ROUTE, createPage([PROCESSING_VIDEO]));

    await submitVideo();

    expect(await screen.findByText('Processing')).toBeOnTheScreen();
    expect(api.getRequests(UPLOAD_ROUTE)).toMatchObject([{ query: { title: 'Pool & spa' } }]);
  });

  it('sees the upload’s progress', async () => {
    await openUploadForm();

    await submitVideo();

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  it('uploads in a foreground service on Android', async () => {
    const { adapters } = await openUploadForm();

    await submitVideo();

    await screen.findByRole('progressbar', { value: { now: 50 } });
    const expectedTypes = Platform.select({ android: ['dataSync'] });
    await waitFor(() => expect(adapters.foregroundService.status?.types).toEqual(expectedTypes));
  });

  it('keeps the form after cancelling an upload', async () => {
    await openUploadForm();
    await submitVideo();

    await pressButton('Cancel upload');

    await screen.findByText('The upload was cancelled.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pool & spa');
  });

  it('repeats the requestId when the same video is uploaded again', async () => {
    const { api } = await openUploadForm();
    await submitVideo();
    await pressButton('Cancel upload');

    await pressButton('Upload');

    await waitFor(() => expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(2));
    const [firstUpload, secondUpload] = api.getRequests(UPLOAD_ROUTE);
    expect(firstUpload.query).toEqual({ title: 'Pool & spa', requestId: expect.any(String) });
    expect(secondUpload.query).toEqual(firstUpload.query);
  });

  it('must choose a video', async () => {
    await openUploadForm();

    await pressButton('Upload');

    expect(await screen.findByText('Choose a video to upload')).toBeOnTheScreen();
  });

  it('cannot start an upload of more than 2 GB', async () => {
    const { adapters, api } = await openUploadForm();
    adapters.mediaPicker.pickVideo.mockResolvedValue({ uri: 'file:///a.mov', byteCount: 3e9 });

    await submitVideo();

    await screen.findByText('This video is larger than 2 GB. Trim it and try again.');
    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('sees the reason as soon as processing fails', async () => {
    const { api, socket } = await openVideoList([PROCESSING_VIDEO]);
    await screen.findByText('Processing');
    const failedVideo = { ...PROCESSING_VIDEO, state: 'failed', failureReason: 'Not a video' };
    api.setReply(UPLOADS_ROUTE, createPage([failedVideo]));

    await socket.simulateEvent('videos:update', { communityId: COMMUNITY_ID });

    expect(await screen.findByText('Not a video')).toBeOnTheScreen();
  });

  it('deletes a video after confirming', async () => {
    const { api } = await openVideoList([VIDEO], { [DELETE_ROUTE]: undefined });
    await pressButton('Delete Lobby tour');

    await pressAlertButton('Delete');

    expect((await api.waitForRequest(DELETE_ROUTE)).path).toContain(VIDEO.id);
  });
});
