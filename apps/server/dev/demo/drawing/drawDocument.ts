import { PDFDocument } from '@napi-rs/canvas';
import type { DemoDocument } from '../demoTypes.ts';
import { loadFont, wrapText } from './typography.ts';

/** A4, in points. */
const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const HEADER_HEIGHT = 170;
const MARGIN = 64;
const LINE_HEIGHT = 22;

type PageContext = ReturnType<PDFDocument['beginPage']>;

function drawHeader(context: PageContext, { title, subtitle, color }: DemoDocument): void {
  context.fillStyle = color;
  context.fillRect(0, 0, PAGE_WIDTH, HEADER_HEIGHT);
  context.fillStyle = '#ffffff';
  context.font = loadFont('SourceSerif4-SemiBold', 38);
  context.fillText(title, MARGIN, 96);
  context.font = loadFont('Inter-Regular', 14);
  context.fillText(subtitle, MARGIN, 126);
}

function drawSections(context: PageContext, paragraphsByHeading: Record<string, string>, headingColor: string): void {
  let y = HEADER_HEIGHT + MARGIN;
  for (const [heading, paragraph] of Object.entries(paragraphsByHeading)) {
    context.fillStyle = headingColor;
    context.font = loadFont('Inter-SemiBold', 15);
    context.fillText(heading, MARGIN, y);
    context.fillStyle = '#17201c';
    context.font = loadFont('Inter-Regular', 14);
    for (const line of wrapText(context, paragraph, PAGE_WIDTH - 2 * MARGIN)) {
      y += LINE_HEIGHT;
      context.fillText(line, MARGIN, y);
    }
    y += 2 * LINE_HEIGHT;
  }
}

/** Returns a PDF with a text layer. */
export function drawDocument(document: DemoDocument): Buffer {
  const pdf = new PDFDocument({ title: document.title });
  for (const page of document.pages) {
    const context = pdf.beginPage(PAGE_WIDTH, PAGE_HEIGHT);
    drawHeader(context, document);
    drawSections(context, page, document.color);
    pdf.endPage();
  }
  return pdf.close();
}
