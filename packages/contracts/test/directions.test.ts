import { describe, expect, it } from 'vitest';
import { parseDirectionSteps } from '../src/directions-text';
import { projectOntoDiagram } from '../src/route-geometry';
import { createRouteMapContent } from '../src/route-map';

describe('parseDirectionSteps', () => {
  it('numbers the lines that are not blank', () => {
    expect(parseDirectionSteps(' Enter \r\n\r\n  \nTurn left')).toEqual([
      { number: 1, text: 'Enter' },
      { number: 2, text: 'Turn left' },
    ]);
  });

  it.each(['1. Enter', '12) Enter', '- Enter', '• Enter'])('drops the marker of "%s"', (line) => {
    expect(parseDirectionSteps(line)).toEqual([{ number: 1, text: 'Enter' }]);
  });

  it.each(['204 is on the left', '1.5 flights up', '-1 is the garage'])('keeps "%s"', (line) => {
    expect(parseDirectionSteps(line)).toEqual([{ number: 1, text: line }]);
  });
});

describe('projectOntoDiagram', () => {
  it('centres an entrance that has no route', () => {
    expect(projectOntoDiagram({ entrance: { lat: 37, lng: -122 }, route: [] })).toEqual({
      pin: { x: 160, y: 100 },
      destination: undefined,
      polylinePoints: '',
    });
  });

  it('draws north upwards', () => {
    const route = [
      { lat: 37, lng: -122 },
      { lat: 37.001, lng: -122 },
    ];

    expect(projectOntoDiagram({ entrance: null, route }).polylinePoints).toBe('160,152 160,48');
  });

  it('draws equal distances equally long where a degree of longitude is half as long', () => {
    const route = [
      { lat: 60, lng: 10 },
      { lat: 60, lng: 10.002 },
      { lat: 60.001, lng: 10.002 },
    ];

    expect(projectOntoDiagram({ entrance: null, route }).polylinePoints).toBe(
      '108,152 212,152 212,48',
    );
  });
});

describe('createRouteMapContent', () => {
  const route = [
    { lat: 37, lng: -122 },
    { lat: 37.001, lng: -122 },
  ];
  const directions = {
    entrance: { name: 'Gate', ...route[0] },
    route,
    building: 'North',
    unitLabel: '4B',
  };

  it('labels both ends of the route, away from its line', () => {
    expect(createRouteMapContent(directions).labels).toEqual([
      { text: 'Gate', x: 160, y: 172 },
      { text: 'North 4B', x: 160, y: 31 },
    ]);
  });

  it('states the length of the route', () => {
    expect(createRouteMapContent(directions).distanceText).toBe('About 370 ft (110 m)');
  });

  it('pins the start of a route that has no entrance', () => {
    const { geometry } = createRouteMapContent({ ...directions, entrance: null });

    expect(geometry.entrance).toEqual({ lat: 37, lng: -122 });
  });
});
