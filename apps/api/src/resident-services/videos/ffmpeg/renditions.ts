export interface FrameSize {
  width: number;
  height: number;
}

export interface Rendition extends FrameSize {
  maxBitrateKbps: number;
}

/** `shortSide` is the height of a landscape video and the width of a portrait one. */
const QUALITY_LEVELS = [
  { shortSide: 360, maxBitrateKbps: 700 },
  { shortSide: 720, maxBitrateKbps: 2800 },
  { shortSide: 1080, maxBitrateKbps: 5500 },
];

/** H.264 with 4:2:0 chroma needs even dimensions. */
function roundDownToEven(length: number): number {
  return Math.max(2, Math.floor(Math.round(length) / 2) * 2);
}

/** Scales `source` down, never up, to fit a 16:9 frame of the same orientation. */
export function fitFrameSize({ width, height }: FrameSize, shortSide: number): FrameSize {
  const scale = Math.min(
    1,
    shortSide / Math.min(width, height),
    (shortSide * 16) / 9 / Math.max(width, height),
  );
  return { width: roundDownToEven(width * scale), height: roundDownToEven(height * scale) };
}

/** Lowest quality first. A level is left out when the one below it already has the source's size. */
export function selectRenditions(source: FrameSize): Rendition[] {
  const renditions = QUALITY_LEVELS.map(({ shortSide, maxBitrateKbps }) => ({
    ...fitFrameSize(source, shortSide),
    maxBitrateKbps,
  }));
  return renditions.filter(({ width }, index) => width !== renditions[index - 1]?.width);
}
