import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const STROKES = [
  { color: '#EA4335', path: 'M4.41 8.18A8.5 8.5 0 0 1 17.8 5.78' },
  { color: '#FBBC05', path: 'M4.41 15.82A8.5 8.5 0 0 1 4.41 8.18' },
  { color: '#34A853', path: 'M17.3 18.65A8.5 8.5 0 0 1 4.41 15.82' },
  { color: '#4285F4', path: 'M12 12.2H20.5A8.5 8.5 0 0 1 17.3 18.65' },
];

export function GoogleMark(): ReactElement {
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24" fill="none">
      {STROKES.map(({ color, path }) => (
        <Path key={color} d={path} stroke={color} strokeWidth={4.2} />
      ))}
    </Svg>
  );
}
