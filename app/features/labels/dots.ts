/** Conversion to printer dots. A bar whose edges lie between dots prints too wide or too narrow. */
import { type Box, MM_PER_INCH } from './labelFormats';

export function convertToDots(millimetres: number, dpi: number): number {
  return (millimetres * dpi) / MM_PER_INCH;
}

/** Converts `boxMm`, less `insetMm` on each side, to whole dots. */
export function convertBoxToDots(boxMm: Box, insetMm: number, dpi: number): Box {
  const roundToDots = (millimetres: number) => Math.round(convertToDots(millimetres, dpi));
  return {
    x: roundToDots(boxMm.x + insetMm),
    y: roundToDots(boxMm.y + insetMm),
    width: roundToDots(boxMm.width - 2 * insetMm),
    height: roundToDots(boxMm.height - 2 * insetMm),
  };
}
