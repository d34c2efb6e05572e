import { memo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { toQR } from 'toqr';

import { COLORS } from '@/constants/tokens';

/** toqr's value for level L, which gives the largest modules. A screen needs no more correction. */
const ERROR_CORRECTION_LEVEL = 1;

interface QrCodeProps {
  value: string;
  /** The approximate width in points. The parent provides the white margin. */
  size: number;
}

/** Draws each horizontal run of dark modules as one view. */
export const QrCode = memo(function QrCode({ value, size }: QrCodeProps): ReactElement {
  const modules = toQR(value, ERROR_CORRECTION_LEVEL);
  const rowCount = Math.sqrt(modules.length);
  // Whole device pixels, so that all modules are equally wide and no seams show between them.
  const moduleSize = PixelRatio.roundToNearestPixel(size / rowCount);

  function renderRow(rowIndex: number): ReactElement[] {
    const bits = modules.slice(rowIndex * rowCount, (rowIndex + 1) * rowCount).join('');

    return Array.from(bits.matchAll(/1+/g), (run) => (
      <View
        key={`${rowIndex}/${run.index}`}
        style={{
          position: 'absolute',
          top: rowIndex * moduleSize,
          left: run.index * moduleSize,
          width: run[0].length * moduleSize,
          height: moduleSize,
          backgroundColor: COLORS.light.foreground,
        }}
      />
    ));
  }

  return (
    <View style={{ width: rowCount * moduleSize, height: rowCount * moduleSize }}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => renderRow(rowIndex))}
    </View>
  );
});
