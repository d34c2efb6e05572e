import {
  drawCircle,
  drawGradient,
  drawPath,
  drawRectangle,
  drawStars,
  drawStroke,
  getNoise,
  repeatShape,
  transformShape,
} from './shapes.js';

const LEAF_PATH = 'M0 0C-60-50-50-130 0-180C50-130 60-50 0 0Z';

/** Draws `count` copies of `shape` at random points of a disc. */
function scatterShape(shape: string, count: number, x: number, y: number, radius: number): string {
  return repeatShape(count, (index) => {
    const distance = Math.sqrt(getNoise(index, count)) * radius;
    const angle = index * 2.4;
    return transformShape(
      shape,
      x + Math.cos(angle) * distance,
      y + Math.sin(angle) * distance,
      1,
      index * 67,
    );
  });
}

function drawBowl(x: number, y: number, radius: number, rimColor: string, fill: string): string {
  return (
    drawCircle(x + 14, y + 20, radius, '#000', 0.16) +
    drawCircle(x, y, radius, rimColor) +
    drawCircle(x, y, radius * 0.84, fill)
  );
}

export function drawDalBowl(): string[] {
  const lime =
    drawCircle(0, 0, 76, '#5da130') +
    drawCircle(0, 0, 64, '#d5ec8b') +
    repeatShape(4, (index) =>
      transformShape(drawStroke('M-60 0H60', '#f6fbdc', 5), 0, 0, 1, index * 45),
    );
  return [
    drawGradient(['#14746f', '#0b5d5b']),
    drawBowl(780, 500, 390, '#fff6e8', '#f2a71b'),
    scatterShape(drawCircle(0, 0, 9, '#d9820b'), 120, 780, 500, 305),
    drawStroke('M780 500c50-50 110 30 40 80s-190-20-130-130s260-70 250 70', '#fff6e8', 20, 0.9),
    scatterShape(transformShape(drawPath(LEAF_PATH, '#2f8f46'), 0, 0, 0.28), 13, 780, 500, 260),
    scatterShape(drawStroke('M0 0q16-12 34 0', '#c8321f', 11), 8, 780, 500, 270),
    drawBowl(1370, 240, 180, '#e4572e', '#fffdf6'),
    scatterShape(drawStroke('M0 0h16', '#e6dcc3', 6), 70, 1370, 240, 130),
    drawBowl(200, 780, 120, '#fff6e8', '#b8351d'),
    transformShape(lime, 220, 250),
    transformShape(lime, 1340, 760, 0.85, 20),
  ];
}

export function drawDumplingSteamer(): string[] {
  const dumpling =
    drawCircle(5, 8, 88, '#000', 0.12) +
    drawCircle(0, 0, 88, '#fffaf0') +
    repeatShape(10, (index) =>
      transformShape(drawStroke('M0-10Q26-30 16-62', '#e5d3b3', 5), 0, 0, 1, index * 36),
    ) +
    drawCircle(0, 0, 10, '#f29e4c');
  return [
    drawGradient(['#d7402f', '#b52a26']),
    drawBowl(700, 500, 410, '#e2b26b', '#b98443'),
    repeatShape(9, (index) => drawStroke(`M${500 + index * 50} 240V760`, '#d3a15c', 26)),
    transformShape(dumpling, 700, 500),
    repeatShape(6, (index) =>
      transformShape(
        dumpling,
        700 + Math.cos((index * Math.PI) / 3) * 222,
        500 + Math.sin((index * Math.PI) / 3) * 222,
      ),
    ),
    drawBowl(1330, 280, 130, '#f5f1e8', '#43200f'),
    scatterShape(drawStroke('M0 0h46', '#f3cf7a', 6), 9, 1330, 280, 56),
    drawStroke('M1190 920 1470 500M1250 940 1500 530', '#2e1a12', 16),
  ];
}

export function drawTurntable(): string[] {
  return [
    drawGradient(['#ffc857', '#ff8f5a']),
    drawRectangle(306, 136, 1020, 780, '#d9663f', 56),
    drawRectangle(290, 110, 1020, 780, '#fff3e0', 56),
    drawCircle(700, 500, 340, '#1f1a2e'),
    repeatShape(
      7,
      (index) =>
        `<circle cx="700" cy="500" r="${150 + index * 27}" fill="none" stroke="#3d3554" stroke-width="4"/>`,
    ),
    drawPath(
      'M700 500 520 220A333 333 0 0 1 680 168Z M700 500 880 780A333 333 0 0 1 720 832Z',
      '#fff',
      0.1,
    ),
    drawCircle(700, 500, 112, '#e11d74'),
    drawCircle(700, 500, 13, '#fff3e0'),
    drawCircle(1160, 250, 68, '#d8cbb8'),
    drawStroke('M1160 190V520L960 660', '#8a8198', 20),
    drawStroke('M975 650 915 692', '#e11d74', 44),
    drawCircle(1130, 800, 30, '#1f1a2e'),
    drawCircle(1220, 800, 30, '#14b8a6'),
  ];
}

export function drawHouseplants(): string[] {
  const drawPlant = (leafCount: number, leafColor: string, potColor: string): string =>
    repeatShape(leafCount, (index) => {
      const leaf =
        drawStroke('M0 0V-130', leafColor, 7) +
        transformShape(
          drawPath(LEAF_PATH, leafColor) + drawStroke('M0-10V-140', '#fff', 3, 0.35),
          0,
          -110,
        );
      return transformShape(
        leaf,
        0,
        -150,
        index % 2 ? 1.15 : 0.85,
        (index - (leafCount - 1) / 2) * 23,
      );
    }) +
    drawPath('M-96-150H96L72 0H-72Z', potColor) +
    drawRectangle(-108, -176, 216, 44, potColor, 12);
  return [
    drawGradient(['#ffe8d6', '#ffd2bd']),
    drawPath('M480 820V420a320 320 0 0 1 640 0V820Z', '#fffaf0'),
    drawCircle(960, 290, 70, '#ffd166'),
    drawRectangle(0, 820, 1600, 180, '#c98b62'),
    drawRectangle(0, 820, 1600, 28, '#a86a45'),
    transformShape(drawPlant(5, '#4c9f70', '#5b6ee1'), 300, 820, 0.9),
    transformShape(drawPlant(7, '#1b7a5a', '#e2633f'), 800, 820, 1.25),
    transformShape(drawPlant(3, '#77b255', '#f4b942'), 1310, 820, 1),
  ];
}

export function drawRunningTrack(): string[] {
  const drawLane = (radius: number, color: string, width: number): string =>
    drawStroke(
      `M-100 ${500 - radius}H820a${radius} ${radius} 0 0 1 0 ${radius * 2}H-100`,
      color,
      width,
    );
  return [
    drawGradient(['#3fae6b', '#2c8f5a']),
    repeatShape(5, (index) => drawPath(`M${index * 220} 0h110V1000h-110Z`, '#fff', 0.06)),
    drawLane(410, '#e4573d', 380),
    repeatShape(6, (index) => drawLane(230 + index * 72, '#fff4ea', 6)),
    drawStroke('M420 730V1000', '#fff4ea', 18),
    ['#ffd23f', '#2b59c3', '#fff']
      .map((color, index) => {
        const runner =
          drawStroke('M-40 0H-170', '#fff', 14, 0.3) +
          drawRectangle(-16, -30, 32, 60, color, 16) +
          drawCircle(4, 0, 15, '#33211c');
        return transformShape(runner, 800 - index * 110, 766 + index * 72);
      })
      .join(''),
  ];
}

export function drawLanterns(): string[] {
  const lantern = [
    drawStroke('M0-900V190', '#f2b84b', 4),
    drawCircle(0, 0, 170, '#ff8a4c', 0.13),
    '<ellipse rx="116" ry="96" fill="#ee3b33"/><ellipse rx="76" ry="96" fill="#ff6242"/><ellipse rx="30" ry="96" fill="#ff9455"/>',
    drawRectangle(-46, -108, 92, 22, '#f2b84b', 6),
    drawRectangle(-46, 86, 92, 22, '#f2b84b', 6),
    drawRectangle(-11, 140, 22, 80, '#ee3b33', 8),
  ].join('');
  return [
    drawGradient(['#1b1145', '#61204f']),
    drawStars(60),
    repeatShape(6, (index) =>
      transformShape(lantern, 20 + index * 315, 170 + getNoise(index, 2) * 130, 0.45),
    ),
    repeatShape(5, (index) =>
      transformShape(lantern, 180 + index * 312, 420 + (index % 2) * 200, index % 2 ? 1.15 : 0.9),
    ),
  ];
}
