import sharp from 'sharp';

const createDrop = (x: number, y: number): string =>
  `<path transform="translate(${x} ${y})" d="M0-34C14-12 22 0 22 12a22 22 0 0 1-44 0C-22 0-14-12 0-34Z" fill="#4AA3DF"/>`;

const createSocket = (y: number): string => `
  <g transform="translate(600 ${y})">
    <rect x="-95" y="-85" width="190" height="170" rx="60" fill="#ECE7DF"/>
    <path d="M-36-42v46M36-38v38" stroke="#3B3A38" stroke-width="14" stroke-linecap="round"/>
    <circle cy="44" r="15" fill="#3B3A38"/>
  </g>`;

/** SVG fragments on a canvas of 1200 × 900. */
const PICTURES = {
  faucet: `
    <rect width="1200" height="900" fill="#DDEBEA"/>
    <path d="M0 170h1200M0 340h1200M0 510h1200M200 0v680M500 0v680M800 0v680M1100 0v680" stroke="#F6FBFA" stroke-width="8"/>
    <rect y="660" width="1200" height="240" fill="#C9A27A"/>
    <rect x="250" y="710" width="700" height="240" rx="50" fill="#8D99A3"/>
    <path d="M720 670V290a120 120 0 0 0-240 0v50" fill="none" stroke="#65727E" stroke-width="56"/>
    <path d="M720 570h70l50-70" fill="none" stroke="#65727E" stroke-width="30" stroke-linecap="round"/>
    <rect x="665" y="640" width="110" height="44" rx="12" fill="#4F5B66"/>
    ${createDrop(480, 410)}${createDrop(480, 540)}
    <ellipse cx="480" cy="810" rx="130" ry="30" fill="#7DBDE8"/>`,
  drainPipe: `
    <rect width="1200" height="900" fill="#6E5642"/>
    <rect y="700" width="1200" height="200" fill="#A98863"/>
    <rect x="230" y="-80" width="500" height="210" rx="70" fill="#8D99A3"/>
    <path d="M480 130v290a95 95 0 0 0 190 0v-40a70 70 0 0 1 70-70h460" fill="none" stroke="#F1EEE8" stroke-width="76"/>
    <path d="M426 230h108M426 390h108M860 256v108" stroke="#CFC9BF" stroke-width="40"/>
    ${createDrop(575, 630)}
    <ellipse cx="575" cy="790" rx="230" ry="46" fill="#7DBDE8"/>`,
  coffee: `
    <rect width="1200" height="900" fill="#E9D8C3"/>
    <rect y="640" width="1200" height="260" fill="#A9794F"/>
    <ellipse cx="600" cy="670" rx="270" ry="44" fill="#F6F1E8"/>
    <circle cx="780" cy="500" r="70" fill="none" stroke="#3F6B57" stroke-width="36"/>
    <path d="M420 400h360v110a160 160 0 0 1-160 160h-40a160 160 0 0 1-160-160Z" fill="#3F6B57"/>
    <ellipse cx="600" cy="400" rx="172" ry="34" fill="#6B4226" stroke="#F6F1E8" stroke-width="16"/>
    <path d="M550 320q-34-44 0-80t0-70M650 320q-34-44 0-80t0-70" fill="none" stroke="#FBF7F0" stroke-width="18" stroke-linecap="round"/>`,
  outlet: `
    <rect width="1200" height="900" fill="#C9D3C0"/>
    <rect y="800" width="1200" height="100" fill="#F4F1EA"/>
    <rect x="442" y="164" width="340" height="540" rx="28" fill="#AEB9A4"/>
    <rect x="430" y="150" width="340" height="540" rx="28" fill="#FBF9F4"/>
    ${createSocket(310)}${createSocket(530)}
    <ellipse cx="640" cy="270" rx="54" ry="78" fill="#4A3A2C" opacity=".3"/>`,
};

export type PictureName = keyof typeof PICTURES;

export function drawSamplePicture(name: PictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${PICTURES[name]}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
