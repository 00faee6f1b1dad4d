import { act, screen, waitFor } from '@testing-library/react-native';
import { createNativeMapRenderer } from '../../src/adapters/map-renderer';
import { advanceTime, enterText, pressButton } from '../support/interactions';
import { openRoute } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const { default: Mapbox, MapView } = jest.requireMock('@rnmapbox/maps');

const DIRECTIONS_PATH = '/communities/{communityId}/directions';
const DIAGRAM_LABEL = 'Diagram of the entrance and route';
const DIRECTIONS = {
  entrance: { name: 'Gate', lat: 37.81, lng: -122.26 },
  route: [
    { lat: 37.81, lng: -122.26 },
    { lat: 37.8105, lng: -122.2595 },
  ],
  building: 'North',
  floor: 4,
  unitLabel: '4B',
  steps: [{ number: 1, text: 'Turn left' }],
};

function renderWithDirections({ path, mapboxToken }) {
  return renderApp({
    path,
    adapters: { mapRenderer: createNativeMapRenderer(mapboxToken) },
    replies: { [`GET ${DIRECTIONS_PATH}`]: DIRECTIONS, [`PATCH ${DIRECTIONS_PATH}`]: DIRECTIONS },
  });
}

async function waitForMapProps() {
  await waitFor(() => expect(MapView).toHaveBeenCalled());
  return MapView.mock.lastCall[0];
}

it('saves the unit’s steps from Settings', async () => {
  const { api } = await renderWithDirections({ path: '/settings' });
  await pressButton(/^Unit directions/);
  await enterText('Steps to your door', 'Go up\nTurn left');

  await pressButton('Save');

  const request = await api.waitForRequest(`PATCH ${DIRECTIONS_PATH}`);
  expect(request.body).toEqual({ directionsText: 'Go up\nTurn left' });
});

describe('the preview without a Mapbox token', () => {
  it('shows the diagram and the steps', async () => {
    await renderWithDirections({ path: '/settings' });

    await pressButton(/^Preview directions/);

    expect(await screen.findByText('Turn left')).toBeOnTheScreen();
    expect(screen.getByLabelText(DIAGRAM_LABEL)).toBeOnTheScreen();
  });

  it('calls no Mapbox function', async () => {
    await renderWithDirections({ path: '/directions' });

    await screen.findByText('Turn left');

    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  });
});

describe('the preview with a Mapbox token', () => {
  it('turns telemetry off', async () => {
    await renderWithDirections({ path: '/directions', mapboxToken: 'pk.test' });

    await waitForMapProps();

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('replaces the diagram once the map has loaded', async () => {
    await renderWithDirections({ path: '/directions', mapboxToken: 'pk.test' });
    const { onDidFinishLoadingMap } = await waitForMapProps();

    await act(async () => onDidFinishLoadingMap());

    expect(screen.queryByLabelText(DIAGRAM_LABEL)).toBeNull();
  });

  it('keeps the diagram and removes a map that has not loaded in 10 seconds', async () => {
    await renderWithDirections({ mapboxToken: 'pk.test' });
    jest.useFakeTimers();
    await openRoute('/directions');
    await waitForMapProps();

    await advanceTime(10_000);

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(screen.getByLabelText(DIAGRAM_LABEL)).toBeOnTheScreen();
  });
});
