import {createCanvas, GlobalFonts, type SKRSContext2D} from '@napi-rs/canvas';
import {fileURLToPath} from 'node:url';

/** An empty object is a half-height gap. */
export interface PrintedLine {
  left?: string;
  center?: string;
  right?: string;
  isLarge?: boolean;
  isRule?: boolean;
}

export const FONT_FAMILY = 'Receipt Sans';
const PAPER_WIDTH = 560;
const PAPER_MARGIN = 44;
const TEXT_WIDTH = PAPER_WIDTH - 2 * PAPER_MARGIN;
const TEAR_TOOTH_WIDTH = 14;
const MIN_PHOTO_HEIGHT = 1120;
const MIN_DESK_MARGIN = 80;
const TILT_RADIANS = -0.02;
const JPEG_QUALITY = 85;

for (const weight of ['Regular', 'Bold']) {
  const fontUrl = new URL(`../../assets/fonts/NotoSansJP-${weight}.ttf`, import.meta.url);
  GlobalFonts.registerFromPath(fileURLToPath(fontUrl), FONT_FAMILY);
}

function getLineHeight({left, center, right, isLarge}: PrintedLine): number {
  if (isLarge) return 60;
  return (left ?? center ?? right) ? 40 : 20;
}

function drawDesk(context: SKRSContext2D, width: number, height: number): void {
  const gradient = context.createLinearGradient(0, 0, width, height);
  gradient.addColorStop(0, '#a37f5a');
  gradient.addColorStop(1, '#6f5138');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  for (let y = 0; y < height; y += 5) {
    const grainOpacity = 0.09 * Math.abs(Math.sin(y * 0.83) * Math.sin(y * 0.037));
    context.fillStyle = `rgba(50, 30, 12, ${grainOpacity.toFixed(3)})`;
    context.fillRect(0, y, width, 3);
  }
}

function drawPaper(context: SKRSContext2D, height: number): void {
  const gradient = context.createLinearGradient(0, 0, PAPER_WIDTH / 2, height);
  gradient.addColorStop(0, '#fdfcf8');
  gradient.addColorStop(0.55, '#f3f1ea');
  gradient.addColorStop(0.56, '#faf8f2');
  gradient.addColorStop(1, '#ebe8df');
  context.save();
  context.fillStyle = gradient;
  context.shadowColor = 'rgba(20, 10, 0, 0.45)';
  context.shadowBlur = 18;
  context.shadowOffsetY = 8;
  context.beginPath();
  for (let x = 0; x <= PAPER_WIDTH; x += TEAR_TOOTH_WIDTH / 2)
    context.lineTo(x, (x % TEAR_TOOTH_WIDTH) / 2);
  for (let x = PAPER_WIDTH; x >= 0; x -= TEAR_TOOTH_WIDTH / 2)
    context.lineTo(x, height - (x % TEAR_TOOTH_WIDTH) / 2);
  context.fill();
  context.restore();
}

function drawLine(context: SKRSContext2D, line: PrintedLine, y: number): void {
  const {left = '', center = '', right = ''} = line;
  context.fillStyle = '#2d2e35';
  if (line.isRule) {
    for (let x = 0; x < TEXT_WIDTH; x += 12) context.fillRect(PAPER_MARGIN + x, y, 7, 1.5);
    return;
  }
  context.font = `${line.isLarge ? 'bold 40px' : '26px'} "${FONT_FAMILY}"`;
  context.textBaseline = 'middle';
  context.textAlign = 'left';
  context.fillText(left, PAPER_MARGIN, y, TEXT_WIDTH - context.measureText(`   ${right}`).width);
  context.textAlign = 'center';
  context.fillText(center, PAPER_WIDTH / 2, y, TEXT_WIDTH);
  context.textAlign = 'right';
  context.fillText(right, PAPER_WIDTH - PAPER_MARGIN, y);
}

/** A 3:4 JPEG photo, with even dimensions, of these lines printed on paper that lies on a desk. */
export function renderPhoto(lines: readonly PrintedLine[]): Promise<Buffer> {
  const paperHeight = lines.reduce((sum, line) => sum + getLineHeight(line), 2 * PAPER_MARGIN);
  const height = Math.max(MIN_PHOTO_HEIGHT, Math.ceil((paperHeight + 2 * MIN_DESK_MARGIN) / 8) * 8);
  const width = (height * 3) / 4;
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  drawDesk(context, width, height);
  context.translate(width / 2, height / 2);
  context.rotate(TILT_RADIANS);
  context.translate(-PAPER_WIDTH / 2, -paperHeight / 2);
  drawPaper(context, paperHeight);
  let y = PAPER_MARGIN;
  for (const line of lines) {
    drawLine(context, line, y + getLineHeight(line) / 2);
    y += getLineHeight(line);
  }
  // encode() crashes the process if the canvas is garbage-collected before it finishes.
  return Promise.resolve(canvas.encodeSync('jpeg', JPEG_QUALITY));
}
