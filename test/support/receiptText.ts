import {parseReceipt} from '../../backend/reader/receipt/parseReceipt';

const LINE_HEIGHT = 20;
const LINE_PITCH = 30;
const COLUMN_WIDTH = 500;

/** Parses text laid out as OCR returns it. "|" separates the columns of a line. */
export function parseLines(lines: string[], confidence = 0.99) {
  const textBoxes = lines.flatMap((line, lineIndex) =>
    line.split('|').map((text, columnIndex) => {
      const width = Math.min(text.length * LINE_HEIGHT, COLUMN_WIDTH - 2 * LINE_HEIGHT);
      const x = columnIndex * COLUMN_WIDTH + width / 2;
      const box = {x, y: (lineIndex + 1) * LINE_PITCH, width, height: LINE_HEIGHT, angle: 0};
      return {box, text, confidences: Array(text.length).fill(confidence)};
    }),
  );
  const height = (lines.length + 1) * LINE_PITCH;
  return parseReceipt([{width: 3 * COLUMN_WIDTH, height, angle: 0, textBoxes}]);
}
