import sharp from 'sharp';

const SKIN_COLORS = ['#F1C6A4', '#8D5A3B', '#D9A074', '#5E3B28', '#E8B48C'];
const HAIR_COLORS = ['#2B1D17', '#6B4226', '#1A1A1F', '#B8B2AA', '#3D2A1E', '#A5642F', '#241A15'];
const COAT_COLORS = ['#2F5D8A', '#B5502F', '#3F7355', '#D9A23B', '#5A4A82', '#3A4250'];
const DAY_COLORS = {
  sky: '#BFDDF2',
  facade: '#D9B79A',
  window: '#7FA3BD',
  tree: '#6E9E68',
  street: '#B9B6B0',
};
const NIGHT_COLORS = {
  sky: '#16233F',
  facade: '#3A3A52',
  window: '#F3CF7A',
  tree: '#24423C',
  street: '#454A5A',
};

/** Drawn behind the head: long hair, a bun, curls, or nothing for short hair. */
const BACK_HAIR_SHAPES = [
  '<rect x="-104" y="92" width="208" height="270" rx="100"/>',
  '<circle cy="84" r="44"/>',
  '<circle cy="172" r="116"/>',
  '',
];

function pickItem(items: string[], index: number): string | undefined {
  return items[index % items.length];
}

function drawStreet(colors: typeof DAY_COLORS): string {
  const windows = Array.from({ length: 15 }, (_, index) => {
    const x = 24 + (index % 5) * 80;
    const y = 64 + Math.floor(index / 5) * 88;
    return `<rect x="${x}" y="${y}" width="44" height="56" rx="4" fill="${colors.window}"/>`;
  });
  return `<rect width="640" height="480" fill="${colors.sky}"/>
    <rect y="36" width="420" height="320" fill="${colors.facade}"/>${windows.join('')}
    <rect y="344" width="640" height="136" fill="${colors.street}"/>
    <rect x="536" y="220" width="20" height="160" fill="#5B4636"/>
    <circle cx="546" cy="170" r="92" fill="${colors.tree}"/>`;
}

function drawVisitor(index: number): string {
  const skinColor = pickItem(SKIN_COLORS, index);
  const hairColor = pickItem(HAIR_COLORS, index);
  const parcel = `<rect x="10" y="380" width="200" height="120" rx="6" fill="#C89A62"/>
    <rect x="94" y="380" width="32" height="120" fill="#E6CFA6"/>`;
  return `<g transform="translate(${280 + ((index * 37) % 80)} 0)">
    <g fill="${hairColor}">${pickItem(BACK_HAIR_SHAPES, index)}</g>
    <path d="M-176 480C-176 366-104 326 0 326S176 366 176 480Z" fill="${pickItem(COAT_COLORS, index)}"/>
    <rect x="-32" y="270" width="64" height="92" rx="32" fill="${skinColor}"/>
    <ellipse cy="206" rx="80" ry="96" fill="${skinColor}"/>
    <path d="M-84 204C-100 64 100 64 84 204C70 170 44 156 22 142C0 166-56 164-84 204Z" fill="${hairColor}"/>
    <g fill="#22191A"><circle cx="-29" cy="210" r="7"/><circle cx="29" cy="210" r="7"/></g>
    <path d="M-24 252Q0 272 24 252" fill="none" stroke="#22191A" stroke-width="5" stroke-linecap="round"/>
    ${index % 3 === 1 ? parcel : ''}
  </g>`;
}

/** An illustrated visitor as a kiosk's camera would frame them. `index` varies the person. */
export function drawVisitorPicture(index: number, isNight: boolean): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    ${drawStreet(isNight ? NIGHT_COLORS : DAY_COLORS)}${drawVisitor(index)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
