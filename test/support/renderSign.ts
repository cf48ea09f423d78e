import sharp from 'sharp';

interface SignOptions {
  /** The picture's size; it fits the text where left out. */
  width?: number;
  height?: number;
  fontSize?: number;
  font?: string;
  ink?: string;
  paper?: string;
  /** Each line is a column of upright characters, the first on the right. */
  vertical?: boolean;
  format?: 'jpeg' | 'png' | 'webp';
}

const escapeMarkup = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function asColumns(lines: string[]) {
  const columns = lines.map(line => [...line]).reverse();
  const length = Math.max(...columns.map(column => column.length));
  return Array.from({ length }, (_, row) =>
    columns.map(column => column[row] ?? '\u3000').join('\u3000'),
  );
}

/** A picture of a printed sign, drawn in the system's fonts. */
export async function renderSign(
  lines: string[],
  {
    width,
    height,
    fontSize = 48,
    font = 'sans',
    ink = '#111111',
    paper = '#fafafa',
    vertical = false,
    format = 'jpeg',
  }: SignOptions = {},
): Promise<Buffer> {
  const body = escapeMarkup((vertical ? asColumns(lines) : lines).join('\n'));
  // Pango counts in 1,024ths of a point.
  const lineHeight = Math.round(fontSize * (vertical ? 1.05 : 1.45) * 1024);
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${ink}" line_height="${lineHeight}">${body}</span>`,
      font: `${font} ${fontSize}`,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  return sharp({
    create: {
      width: width ?? info.width + 4 * fontSize,
      height: height ?? info.height + 4 * fontSize,
      channels: 3,
      background: paper,
    },
  })
    .composite([{ input: data }])
    .toFormat(format)
    .toBuffer();
}
