import type {Size} from '@/domain/diagram/geometry';

export const LINE_HEIGHT_EM = 1.3;

/** SVG text neither wraps nor can be measured. These widths bound those of the app's fonts. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[\s.,:'·ijl]/, 0.35],
  [/[ftr()/-]/, 0.5],
  [/[mwMW%가-힣]/, 1.05],
  [/[A-Z]/, 0.82],
];
const DEFAULT_WIDTH_EM = 0.66;

export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => {
    const match = CHARACTER_WIDTHS_EM.find(([pattern]) =>
      pattern.test(character),
    );
    return width + fontSize * (match?.[1] ?? DEFAULT_WIDTH_EM);
  }, 0);
}

/** Breaks at spaces, and not at no-break spaces. */
function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (estimateTextWidth(extendedLine, fontSize) <= maxWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

interface FittedText {
  fontSize: number;
  lines: {text: string; paragraphIndex: number}[];
}

/** Wraps `paragraphs` at the largest font size, up to `fontSize`, at which they fit in `box`. */
export function fitText(
  paragraphs: string[],
  box: Size,
  fontSize: number,
): FittedText {
  const lines = paragraphs.flatMap((paragraph, paragraphIndex) =>
    wrapText(paragraph, fontSize, box.width).map(text => ({
      text,
      paragraphIndex,
    })),
  );
  const isFitting =
    lines.length * fontSize * LINE_HEIGHT_EM <= box.height &&
    lines.every(({text}) => estimateTextWidth(text, fontSize) <= box.width);
  return isFitting ? {fontSize, lines} : fitText(paragraphs, box, fontSize - 1);
}
