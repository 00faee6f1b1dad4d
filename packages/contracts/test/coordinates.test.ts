import { describe, expect, it } from 'vitest';
import { createPointTextSchema, createRouteTextSchema } from '../src/coordinates-form';
import { formatCoordinates, parseCoordinates } from '../src/coordinates-text';

const CENTER = { lat: 37.8, lng: -122.25 };

describe('createPointTextSchema', () => {
  const schema = createPointTextSchema(CENTER);

  it.each([
    '37.81, -122.26',
    '37.81,-122.26',
    ' 37.81\t-122.26 ',
    '(37.81, −122.26)',
    '37,81, -122,26',
    '37,81; -122,26',
    '37.81° N, 122.26° W',
    '37.81n 122.26w',
    '37°48\'36.0"N 122°15\'36.0"W',
    '37° 48′ 36″ N, 122° 15′ 36″ W',
    "N 37° 48.6' W 122° 15.6'",
    '[-122.26, 37.81],',
    'geo:37.81,-122.26?z=19',
    'https://www.google.com/maps/@37.81,-122.26,17z',
    'https://www.google.com/maps/place/Gate/@37.8,-122.2,17z/data=!3m1!8m2!3d37.81!4d-122.26',
    'https://www.google.com/maps/search/?api=1&query=37.81%2C-122.26',
    'https://maps.apple.com/?ll=37.81,-122.26&q=Dropped%20Pin',
    'https://www.openstreetmap.org/#map=19/37.81/-122.26',
    'https://www.openstreetmap.org/?mlat=37.81&mlon=-122.26#map=19/37.8/-122.2',
  ])('reads %s', (text) => {
    expect(formatCoordinates(schema.parse(text))).toBe('37.810000, -122.260000');
  });

  it.each([
    ['', 'Enter a latitude and a longitude'],
    ['37.81', 'Enter a latitude and a longitude'],
    ['100 Maple Street', 'Enter a latitude and a longitude'],
    ['https://maps.app.goo.gl/abc123', 'This link has no coordinates'],
    ['37.81, 122.26', 'over 25 km from the community'],
  ])('refuses "%s" with its cause', (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
  });
});

it('reads the southern and eastern hemispheres', () => {
  expect(parseCoordinates('33.5° S, 151.25° E')).toEqual({ lat: -33.5, lng: 151.25 });
});

describe('createRouteTextSchema', () => {
  const schema = createRouteTextSchema(CENTER);

  it('reads one point per line and skips blank lines', () => {
    expect(schema.parse('37.81, -122.26\r\n\r\n37.82, -122.27\n')).toEqual([
      { lat: 37.81, lng: -122.26 },
      { lat: 37.82, lng: -122.27 },
    ]);
  });

  it('names the line that it cannot read', () => {
    expect(schema.safeParse('37.81, -122.26\n\nlobby').error.issues[0].message).toMatch(
      /^Line 3: /,
    );
  });

  it('refuses a single point', () => {
    expect(schema.safeParse('37.81, -122.26').error.issues[0].message).toBe(
      'A route needs at least 2 points',
    );
  });
});
