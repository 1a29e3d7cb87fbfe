// Draws the app icon, and the bare mark of the splash screen and Android's icons: Lucide's car-front (ISC licence).
import path from 'node:path';
import sharp from 'sharp';
import { COLOURS } from '../config/theme';
import { FRONTEND } from './run-expo';

const { primary, brand, destination } = COLOURS.light;

const CAR = `
  <g fill="none" stroke="#fff" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round" transform="translate(-12 -15)">
    <path d="m21 8-2 2-1.5-3.7A2 2 0 0 0 15.646 5H8.4a2 2 0 0 0-1.903 1.257L5 10 3 8M7 14h.01M17 14h.01M5 18v2M19 18v2"/>
    <rect width="18" height="8" x="3" y="10" rx="2"/>
  </g>
  <path d="M-4.4 9h8.8" stroke="#fff" stroke-width=".9" stroke-linecap="round" stroke-dasharray="1.2 1.33"/>
  <circle cx="-7.4" cy="9" r="1.7" fill="${COLOURS.dark.green}"/>
  <circle cx="7.4" cy="9" r="1.7" fill="${destination}"/>`;

const GROUND = `
  <linearGradient id="ground" x2="0" y2="1"><stop stop-color="${brand}"/><stop offset=".75" stop-color="${primary}"/></linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#ground)"/>`;

function draw(side: number, shapes: string): ReturnType<typeof sharp> {
  const viewBox = [-side / 2, -side / 2, side, side].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  );
}

// The App Store refuses an icon with an alpha channel.
void draw(34, GROUND + CAR)
  .removeAlpha()
  .toFile(path.join(FRONTEND, 'assets/icon.png'));
// Android crops to a circle about 60 % as wide.
void draw(48, CAR).toFile(path.join(FRONTEND, 'assets/mark.png'));
