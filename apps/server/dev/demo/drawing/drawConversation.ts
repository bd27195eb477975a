import type { DemoConversation } from '../demoTypes.ts';
import { createTextCanvas, type DrawnImage, type TextCanvas } from './textCanvas.ts';
import { loadFont, wrapText } from './typography.ts';

const WIDTH = 780;
const HEIGHT = 1240;
const HEADER_HEIGHT = 140;
const MARGIN = 28;
const MAX_TEXT_WIDTH = 500;
const LINE_HEIGHT = 46;
const TEXT_COLOR = '#f1f4f6';
const BUBBLE_COLORS = { sent: '#14604c', received: '#26323a' };

function drawHeader({ context, drawText }: TextCanvas, contactName: string): void {
  context.fillStyle = BUBBLE_COLORS.received;
  context.fillRect(0, 0, WIDTH, HEADER_HEIGHT);
  context.fillStyle = '#e9927a';
  context.beginPath();
  context.arc(72, HEADER_HEIGHT / 2, 42, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = TEXT_COLOR;
  context.font = loadFont('Inter-SemiBold', 38);
  drawText(contactName, 138, 84);
}

/** Returns the bubble's height. */
function drawBubble(
  { context, drawText }: TextCanvas,
  message: DemoConversation['messages'][number],
  y: number,
): number {
  context.font = loadFont('Inter-Regular', 33);
  const lines = wrapText(context, message.text, MAX_TEXT_WIDTH);
  const width = Math.max(...lines.map((line) => context.measureText(line).width)) + 2 * MARGIN;
  const height = lines.length * LINE_HEIGHT + 40;
  const x = message.direction === 'sent' ? WIDTH - MARGIN - width : MARGIN;

  context.fillStyle = BUBBLE_COLORS[message.direction];
  context.beginPath();
  context.roundRect(x, y, width, height, 30);
  context.fill();
  context.fillStyle = TEXT_COLOR;
  for (const [index, line] of lines.entries()) {
    drawText(line, x + MARGIN, y + 55 + index * LINE_HEIGHT);
  }
  return height;
}

/** Draws a screenshot of a messenger in dark mode. */
export function drawConversation({ contactName, messages }: DemoConversation): Promise<DrawnImage> {
  const canvas = createTextCanvas(WIDTH, HEIGHT);
  canvas.context.fillStyle = '#0f171c';
  canvas.context.fillRect(0, 0, WIDTH, HEIGHT);
  drawHeader(canvas, contactName);
  let y = HEADER_HEIGHT + 2 * MARGIN;
  for (const message of messages) {
    y += drawBubble(canvas, message, y) + MARGIN;
  }
  return canvas.encodeImage();
}
