import {
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from 'react-native-skia';
import {
  DEFAULT_TEXT_FONT,
  type TextStyle,
} from '@/src/libs/playable/text-style';
import type { Size } from '@/src/types/common.type';

/** Text is laid out at this size and then scaled, so it breaks alike at every resolution. */
const LAYOUT_FONT_SIZE = 100;
const UNLIMITED_WIDTH = 1_000_000;
/** The part of the frame's width and height that text may fill. */
const FILL_FRACTION = 0.88;
/** Lines wrap only while the font is smaller than this fraction of the frame height. */
const WRAP_FONT_FRACTION = 0.17;
const WRAP_WIDTH_FACTOR = 0.85;

/** `fitText` replaces `text` when the size is chosen, so changing digits keep one size. */
export type TextPainter = (
  canvas: SkCanvas,
  size: Size,
  text: string,
  fitText?: string,
) => void;

/** Whether the first letter is Hebrew, Arabic or of a neighbouring right-to-left block. */
function isRightToLeft(text: string): boolean {
  'worklet';
  return /^[^A-Za-z\u00c0-\u058f\u0904-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/.test(
    text,
  );
}

function measureScale(paragraph: SkParagraph, size: Size): number {
  'worklet';
  return (
    FILL_FRACTION *
    Math.min(
      size.width / Math.max(paragraph.getLongestLine(), 1),
      size.height / Math.max(paragraph.getHeight(), 1),
    )
  );
}

/** Returns the layout width that gives the largest text without breaking a word. */
function fitParagraph(paragraph: SkParagraph, size: Size) {
  'worklet';
  paragraph.layout(UNLIMITED_WIDTH);
  const longestWordWidth = Math.max(paragraph.getMinIntrinsicWidth(), 1);
  const sufficientScale = (size.height * WRAP_FONT_FRACTION) / LAYOUT_FONT_SIZE;
  let width = paragraph.getLongestLine() + LAYOUT_FONT_SIZE;
  let bestFit = { width, scale: measureScale(paragraph, size) };
  while (
    bestFit.scale < sufficientScale &&
    width * WRAP_WIDTH_FACTOR > longestWordWidth
  ) {
    width *= WRAP_WIDTH_FACTOR;
    paragraph.layout(width);
    const scale = measureScale(paragraph, size);
    if (scale > bestFit.scale) {
      bestFit = { width, scale };
    }
  }
  return bestFit;
}

/**
 * Draws text centred and as large as fits. On a phone, the Paragraph API takes
 * the glyphs that the bundled fonts lack from the system fonts.
 */
export function createTextPainter(
  fontProvider: SkTypefaceFontProvider,
  { font, color }: TextStyle,
): TextPainter {
  'worklet';
  function buildParagraph(text: string): SkParagraph {
    const paragraphStyle = {
      textAlign: TextAlign.Center,
      textDirection: isRightToLeft(text)
        ? TextDirection.RTL
        : TextDirection.LTR,
    };
    // The native builder has no dispose(). It holds no GPU memory and is garbage collected.
    return Skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
      .pushStyle({
        color: Skia.Color(color),
        fontFamilies: [font, DEFAULT_TEXT_FONT],
        fontSize: LAYOUT_FONT_SIZE,
        fontFeatures: [
          { name: 'tnum', value: 1 },
          { name: 'lnum', value: 1 },
        ],
      })
      .addText(text)
      .build();
  }

  return (canvas, size, text, fitText) => {
    const measuredParagraph = buildParagraph(fitText ?? text);
    const { width, scale } = fitParagraph(measuredParagraph, size);
    measuredParagraph.dispose();

    const paragraph = buildParagraph(text);
    paragraph.layout(width);
    canvas.save();
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(scale, scale);
    paragraph.paint(canvas, -width / 2, -paragraph.getHeight() / 2);
    canvas.restore();
    paragraph.dispose();
  };
}
