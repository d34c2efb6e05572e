// SVG fragments for a canvas of CANVAS_WIDTH by CANVAS_HEIGHT.
export const CANVAS_WIDTH = 1600;
export const CANVAS_HEIGHT = 1000;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A repeatable pseudorandom number from 0 to 1, so that every seed run draws the same picture. */
export function getNoise(index: number, channel = 0): number {
  const value = Math.sin(index * 127.1 + channel * 311.7 + 1) * 43_758.5453;
  return value - Math.floor(value);
}

/** Fills the canvas from `top` down with a vertical gradient. */
export function drawGradient(colors: string[], top = 0): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="gradient${top}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect y="${top}" width="${CANVAS_WIDTH}" height="${CANVAS_HEIGHT - top}" fill="url(#gradient${top})"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  cornerRadius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

export function drawPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawStroke(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export function transformShape(
  shape: string,
  x: number,
  y: number,
  scale = 1,
  degrees = 0,
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">${shape}</g>`;
}

/** Fills the area below `outline`, which runs from the left edge to the right edge. */
export function drawRidge(outline: string, fill: string): string {
  return drawPath(`${outline} V${CANVAS_HEIGHT} H0Z`, fill);
}

export function drawSun(x: number, y: number, radius: number, color: string): string {
  return (
    drawCircle(x, y, radius * 1.9, color, 0.12) +
    drawCircle(x, y, radius * 1.4, color, 0.2) +
    drawCircle(x, y, radius, color)
  );
}

export function drawCloud(x: number, y: number, scale: number, color = '#fff'): string {
  const cloud =
    drawRectangle(-130, 0, 260, 56, color, 28) +
    drawCircle(-40, 4, 48, color) +
    drawCircle(34, -8, 62, color);
  return transformShape(`<g opacity=".85">${cloud}</g>`, x, y, scale);
}

export function drawPine(x: number, y: number, scale: number, color: string): string {
  return transformShape(
    drawPath('M0-220 42-140H22L64-74H36L84-8H9V24H-9V-8H-84L-36-74H-64L-22-140H-42Z', color),
    x,
    y,
    scale,
  );
}

export function drawBirds(x: number, y: number, color: string): string {
  const bird = drawStroke('M-24 0q14-14 24 4q10-18 24-4', color, 5);
  return repeatShape(3, (index) =>
    transformShape(bird, x + index * 70, y + (index % 2) * 44, 1 - index * 0.15),
  );
}

export function drawStars(count: number): string {
  return repeatShape(count, (index) =>
    drawCircle(
      getNoise(index) * CANVAS_WIDTH,
      getNoise(index, 1) * 620,
      1.5 + getNoise(index, 2) * 2.5,
      '#fff',
      0.3 + getNoise(index, 3) * 0.7,
    ),
  );
}

export function drawRipples(top: number, color: string): string {
  return repeatShape(16, (index) => {
    const y = top + 24 + getNoise(index, 5) * (CANVAS_HEIGHT - top - 40);
    return drawStroke(
      `M${getNoise(index, 4) * 1500} ${y}h${50 + getNoise(index, 6) * 130}`,
      color,
      6,
      0.4,
    );
  });
}
