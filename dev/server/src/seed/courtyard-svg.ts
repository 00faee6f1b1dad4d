const WIDTH = 2080;
const HEIGHT = 1080;
const GROUND_Y = 940;
const FLOOR_HEIGHT = 104;
const COLUMN_WIDTH = 96;
const LAMP_COLOR = '#FFDFA3';

interface Building {
  x: number;
  columnCount: number;
  floorCount: number;
  color: string;
}

const BUILDINGS: Building[] = [
  { x: -40, columnCount: 3, floorCount: 3, color: '#3B3A5E' },
  { x: 330, columnCount: 5, floorCount: 5, color: '#B5493A' },
  { x: 1270, columnCount: 5, floorCount: 4, color: '#26354B' },
  { x: 1830, columnCount: 3, floorCount: 2, color: '#8A4A52' },
];
const SKYLINE_HEIGHTS = [380, 560, 440, 300, 360, 200, 130, 250, 420, 340, 520, 600, 460];
const TREE_POSITIONS = [290, 880, 1225, 1810];

function drawBuilding({ x, columnCount, floorCount, color }: Building): string {
  const width = columnCount * COLUMN_WIDTH + 40;
  const height = floorCount * FLOOR_HEIGHT + 200;
  const windows = Array.from({ length: columnCount * floorCount }, (_, index) => {
    const leftEdge = 42 + (index % columnCount) * COLUMN_WIDTH;
    const topEdge = 48 + Math.floor(index / columnCount) * FLOOR_HEIGHT;
    const fillColor = (index * 5 + floorCount) % 7 < 4 ? LAMP_COLOR : '#0C162659';
    return `<rect x="${leftEdge}" y="${topEdge}" width="52" height="68" rx="6" fill="${fillColor}"/>`;
  });
  return `<g transform="translate(${x} ${GROUND_Y - height})">
    <rect width="${width}" height="${height}" fill="${color}"/>
    <rect x="-12" y="-14" width="${width + 24}" height="22" rx="6" fill="#152238"/>
    ${windows.join('')}
    <path d="M${width / 2 - 46} ${height}v-92a46 46 0 0 1 92 0v92Z" fill="${LAMP_COLOR}"/>
    <path d="M${width / 2 - 46} ${height}h92l70 140h-232Z" fill="${LAMP_COLOR}" opacity=".16"/>
  </g>`;
}

function drawSkylineTower(height: number, index: number): string {
  return `<rect x="${index * 160}" y="${GROUND_Y - height}" width="150" height="${height}" fill="#7A4E72" opacity=".35"/>`;
}

function drawTree(x: number): string {
  return `<g transform="translate(${x} ${GROUND_Y})">
    <rect x="-58" y="-250" width="116" height="200" rx="58" fill="#1F5C4D"/>
    <rect x="-6" y="-140" width="12" height="144" rx="6" fill="#0C1626"/>
  </g>`;
}

/** Apartment buildings at dusk, slightly wider than a 1080p frame. */
export function drawCourtyardSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#2B3567"/>
      <stop offset=".55" stop-color="#E98273"/>
      <stop offset=".85" stop-color="#FFCB94"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle cx="1055" cy="820" r="140" fill="#FFF0D1"/>
    ${SKYLINE_HEIGHTS.map(drawSkylineTower).join('')}
    <rect y="${GROUND_Y}" width="${WIDTH}" height="${HEIGHT - GROUND_Y}" fill="#152238"/>
    ${BUILDINGS.map(drawBuilding).join('')}
    ${TREE_POSITIONS.map(drawTree).join('')}
  </svg>`;
}
