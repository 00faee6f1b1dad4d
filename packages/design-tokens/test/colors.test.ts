import { describe, expect, it } from 'vitest';
import { COLOR_SCHEMES, TONES } from '../src';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceRaised'];

const TEXT_PAIRS = [
  ...SURFACES.map((surface) => ['text', surface]),
  ...Object.values(TONES).flatMap(({ solid, onSolid, subtle }) => [
    ...SURFACES.map((surface) => [solid, surface]),
    [solid, subtle],
    [onSolid, solid],
    ['text', subtle],
    ['textMuted', subtle],
  ]),
];

function parseChannels(hexColor) {
  return hexColor.match(/[\dA-F]{2}/g).map((pair) => Number.parseInt(pair, 16) / 255);
}

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foregroundChannels, backgroundChannels) {
  const luminances = [foregroundChannels, backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const getChannels = (colorName) => parseChannels(COLOR_SCHEMES[scheme][colorName]);

  it.each(TEXT_PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (foreground, background) => {
    expect(
      getContrastRatio(getChannels(foreground), getChannels(background)),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])(
    'has a contrast of at least 3:1 for borderStrong on %s',
    (background) => {
      expect(
        getContrastRatio(getChannels('borderStrong'), getChannels(background)),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  it('has a contrast of at least 4.5:1 for onOverlay when overlay covers a white image', () => {
    const [red, green, blue, alpha] = getChannels('overlay');

    const compositedChannels = [red, green, blue].map((channel) => channel * alpha + (1 - alpha));

    expect(getContrastRatio(getChannels('onOverlay'), compositedChannels)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
