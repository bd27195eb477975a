import type { SKRSContext2D } from '@napi-rs/canvas';
import type { DateTime } from 'luxon';
import type { DemoReceipt } from '../demoTypes.ts';
import { createTextCanvas, type DrawnImage, type TextCanvas } from './textCanvas.ts';
import { loadFont } from './typography.ts';

const IMAGE_SIZE = 1200;
const PAPER_WIDTH = 600;
const PAPER_HEIGHT_WITHOUT_PRODUCTS = 680;
const ROW_HEIGHT = 62;
/** The distance from the paper's center line to each text margin. */
const MARGIN_X = 245;
const INK_COLOR = '#2b2b2b';
const SHADOW_COLOR = '#00000033';
const TILT_RADIANS = 0.035;
const NUMBER_LOCALES = { EUR: 'pt-PT', GBP: 'en-GB' };

function formatAmount(cents: number, { currency }: DemoReceipt): string {
  return (cents / 100).toLocaleString(NUMBER_LOCALES[currency], { minimumFractionDigits: 2 });
}

function drawCircle(context: SKRSContext2D, [x, y]: [number, number], radius: number, color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function drawTable(context: SKRSContext2D, color: string, cupX: number): void {
  context.fillStyle = color;
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  context.fillStyle = '#00000020';
  for (const y of [240, 570, 900]) {
    context.fillRect(0, y, IMAGE_SIZE, 6);
  }
  drawCircle(context, [cupX + 10, 386], 170, SHADOW_COLOR);
  drawCircle(context, [cupX, 372], 170, '#f3eee4');
  drawCircle(context, [cupX, 372], 114, '#4a2c18');
}

function drawDashes(context: SKRSContext2D, y: number, lineWidth: number, dashPattern: number[]): void {
  context.strokeStyle = INK_COLOR;
  context.lineWidth = lineWidth;
  context.setLineDash(dashPattern);
  context.beginPath();
  context.moveTo(-MARGIN_X, y);
  context.lineTo(MARGIN_X, y);
  context.stroke();
}

/** The origin is the middle of the paper's top edge. */
function drawPrint({ context, drawText }: TextCanvas, receipt: DemoReceipt, paidAt: DateTime): void {
  const products = Object.entries(receipt.centsByProduct);
  const totalCents = products.reduce((sum, [, cents]) => sum + cents, 0);
  const productsEndY = 335 + products.length * ROW_HEIGHT;

  context.fillStyle = INK_COLOR;
  context.font = loadFont('Inter-SemiBold', 52);
  drawText(receipt.merchant, 0, 120, 'center');
  context.font = loadFont('Inter-Regular', 33);
  drawText(receipt.address, 0, 185, 'center');
  drawText(paidAt.toFormat('dd/MM/yyyy HH:mm'), 0, 237, 'center');
  drawDashes(context, 285, 1.5, [12, 10]);
  for (const [index, [name, cents]] of products.entries()) {
    drawText(name, -MARGIN_X, 355 + index * ROW_HEIGHT);
    drawText(formatAmount(cents, receipt), MARGIN_X, 355 + index * ROW_HEIGHT, 'right');
  }
  drawDashes(context, productsEndY, 1.5, [12, 10]);
  context.font = loadFont('Inter-SemiBold', 38);
  drawText(`TOTAL ${receipt.currency}`, -MARGIN_X, productsEndY + 80);
  drawText(formatAmount(totalCents, receipt), MARGIN_X, productsEndY + 80, 'right');
  context.font = loadFont('Inter-Regular', 28);
  drawText('Paid by card, VAT included', 0, productsEndY + 155, 'center');
  drawDashes(context, productsEndY + 245, 76, [6, 6, 12, 6, 6, 12, 18, 6]);
}

/** Draws a photo of `receipt` on a table. */
export function drawReceipt(receipt: DemoReceipt, paidAt: DateTime): Promise<DrawnImage> {
  const canvas = createTextCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const { context } = canvas;
  const productCount = Object.keys(receipt.centsByProduct).length;
  const paperHeight = PAPER_HEIGHT_WITHOUT_PRODUCTS + productCount * ROW_HEIGHT;
  // Varies the composition between receipts.
  const isMirrored = productCount % 2 === 0;

  drawTable(context, receipt.tableColor, isMirrored ? IMAGE_SIZE - 50 : 50);
  context.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  context.rotate(isMirrored ? TILT_RADIANS : -TILT_RADIANS);
  context.translate(0, -paperHeight / 2);
  context.fillStyle = SHADOW_COLOR;
  context.fillRect(-PAPER_WIDTH / 2 + 12, 18, PAPER_WIDTH, paperHeight);
  context.fillStyle = '#fdfcf8';
  context.fillRect(-PAPER_WIDTH / 2, 0, PAPER_WIDTH, paperHeight);
  drawPrint(canvas, receipt, paidAt);
  return canvas.encodeImage();
}
