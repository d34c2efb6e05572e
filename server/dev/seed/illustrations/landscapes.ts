import {
  drawBirds,
  drawCircle,
  drawCloud,
  drawGradient,
  drawPath,
  drawPine,
  drawRectangle,
  drawRidge,
  drawRipples,
  drawStars,
  drawStroke,
  drawSun,
  getNoise,
  repeatShape,
  transformShape,
} from './shapes.js';

export function drawLakeCabin(): string[] {
  const cabin = [
    drawRectangle(50, -230, 34, 100, '#5b2b1d'),
    drawPath('M-140 0 0-260 140 0Z', '#c2552d'),
    drawStroke('M-152 6 0-268 152 6', '#47221a', 24),
    drawPath('M-40-120 0-196 40-120Z', '#ffe08a'),
    drawRectangle(-34, -94, 68, 94, '#ffd166', 6),
    drawRectangle(-190, 0, 380, 18, '#7a4328', 6),
  ];
  return [
    drawGradient(['#2bb0ed', '#c9f7f0', '#c9f7f0']),
    drawSun(1180, 230, 88, '#fffbe6'),
    drawCloud(300, 150, 1),
    drawCloud(1440, 340, 0.7),
    drawRidge(
      'M0 500 170 380 280 450 520 220 740 460 900 350 1130 540 1340 430 1600 560',
      '#58b7b5',
    ),
    drawPath('M520 220 430 306 490 292 520 336 556 290 600 307Z', '#f3fffd'),
    drawRidge('M0 560Q260 470 560 590T1100 590T1600 560', '#1f8f87'),
    drawGradient(['#8fe3e0', '#1c8fb0'], 660),
    drawRipples(660, '#fff'),
    drawPath('M1600 650Q1150 660 880 770Q1100 850 1600 860Z', '#146356'),
    repeatShape(5, (index) =>
      drawPine(1300 + index * 72, 730 + (index % 2) * 44, 1.1 + getNoise(index) * 0.6, '#0d4a43'),
    ),
    transformShape(cabin.join(''), 1130, 750, 0.9),
    drawPath('M440 800Q580 826 720 800Q690 852 580 852T440 800Z', '#e8503a'),
    drawRidge('M0 860Q220 850 460 1000H1600', '#0b3d38'),
    drawPine(90, 880, 1.9, '#0b3d38'),
    drawPine(240, 930, 1.2, '#0b3d38'),
  ];
}

export function drawAlpineSunset(): string[] {
  return [
    drawGradient(['#7c3aed', '#e879a6', '#fdba74', '#fdba74']),
    drawSun(1130, 400, 105, '#fff3dc'),
    drawBirds(260, 200, '#4a1772'),
    drawRidge(
      'M0 600 150 500 260 570 420 480 900 620 1080 540 1220 600 1400 450 1600 580',
      '#d0679b',
    ),
    drawRidge(
      'M0 740 260 620 350 360 410 310 470 520 520 270 590 220 670 500 720 370 780 350 860 620 1100 720 1340 610 1600 730',
      '#962f7c',
    ),
    drawPath(
      'M410 310 470 520 420 660Z M590 220 670 500 590 680Z M780 350 860 620 780 680Z',
      '#f59bb0',
      0.55,
    ),
    drawRidge('M0 790Q340 680 720 800T1600 760', '#5f1d63'),
    drawRidge('M0 930Q500 830 900 910T1600 860', '#341044'),
    repeatShape(7, (index) =>
      drawPine(1080 + index * 82, 930, 0.7 + getNoise(index, 2) * 0.6, '#341044'),
    ),
  ];
}

export function drawRiverValley(): string[] {
  const kayak =
    drawPath('M-150 0Q0-44 150 0Q0 44-150 0Z', '#ff7a45') +
    drawRectangle(-20, -62, 40, 62, '#ffd23f', 16) +
    drawCircle(0, -80, 19, '#7a4328') +
    drawStroke('M-84 22 80-84', '#173753', 8);
  return [
    drawGradient(['#7cc7ff', '#fff4d6', '#fff4d6']),
    drawSun(800, 330, 80, '#fff'),
    drawCloud(330, 170, 1.1),
    drawCloud(1270, 210, 0.85),
    drawRidge('M0 400 240 290 520 430 800 460 1080 410 1350 280 1600 390', '#8fb8de'),
    drawRidge('M0 440Q400 420 800 500Q1200 410 1600 450', '#8fd19e'),
    drawRidge('M0 600Q300 520 800 640Q1250 540 1600 620', '#52b47f'),
    drawPath(
      'M780 498C640 560 980 590 720 680S300 850 260 1000H1240C1000 860 980 780 1040 690S740 560 820 498Z',
      '#2f8fe0',
    ),
    drawStroke('M560 900h130M860 690h90M820 950h170M690 750h70', '#fff', 7, 0.5),
    transformShape(kayak, 760, 830, 1, -8),
    repeatShape(5, (index) =>
      drawPine(50 + index * 95, 860 - index * 56, 1.6 - index * 0.24, '#17694f'),
    ),
    repeatShape(5, (index) =>
      drawPine(1550 - index * 92, 930 - index * 68, 1.7 - index * 0.26, '#125a45'),
    ),
  ];
}

export function drawVolcano(): string[] {
  return [
    drawGradient(['#2b1a55', '#b8406a', '#ffa45c']),
    drawStars(40),
    repeatShape(9, (index) =>
      drawCircle(
        800 + index * index * 6 + getNoise(index) * 50,
        330 - index * 30,
        56 + index * 9,
        '#5d4370',
        0.8,
      ),
    ),
    drawSun(800, 380, 70, '#ffb347'),
    drawRidge('M0 900Q520 780 700 390H900Q1080 780 1600 900', '#3d2149'),
    drawPath(
      'M700 390H900L930 450Q890 450 896 560T850 600Q846 480 820 500T800 700T756 690Q770 470 730 490T672 448Z',
      '#ff6b35',
    ),
    repeatShape(14, (index) =>
      drawCircle(
        660 + getNoise(index, 1) * 280,
        200 + getNoise(index, 2) * 160,
        5 + getNoise(index) * 8,
        '#ffd166',
      ),
    ),
    drawRidge('M0 860Q400 800 800 910T1600 850', '#20122e'),
  ];
}

export function drawKarstRiver(): string[] {
  const drawPeak = (x: number, height: number, color: string): string =>
    drawPath(
      `M${x - 190} 720C${x - 90} 660 ${x - 110} ${720 - height} ${x} ${720 - height}S${x + 90} 660 ${x + 190} 720Z`,
      color,
    );
  const raft =
    drawStroke('M-150-10Q0 16 150-10', '#1d3b3a', 14) +
    drawPath('M-20 0-10-80H14L24 0Z M-44-80 2-112 48-80Z', '#1d3b3a') +
    drawStroke('M-20-120 90 40', '#1d3b3a', 4);
  return [
    drawGradient(['#fde6cf', '#f6f3e4']),
    drawSun(1060, 230, 78, '#f0644a'),
    drawBirds(560, 170, '#4c7a72'),
    repeatShape(8, (index) => drawPeak(index * 225, 280 + getNoise(index) * 190, '#b4d3c4')),
    repeatShape(6, (index) =>
      drawPeak(110 + index * 290, 190 + getNoise(index, 3) * 170, '#6fae9b'),
    ),
    drawPeak(130, 520, '#2f7568'),
    drawPeak(340, 300, '#2f7568'),
    drawPeak(1480, 450, '#2f7568'),
    drawGradient(['#d6ebdf', '#6db3a8'], 718),
    drawRipples(718, '#fff'),
    transformShape(raft, 880, 850, 1.15),
  ];
}

export function drawMeteorShower(): string[] {
  return [
    drawGradient(['#0b1240', '#2b3a8f', '#5bb0c9']),
    drawStars(170),
    repeatShape(5, (index) => {
      const meteor = drawPath('M0-5 260 0 0 5Z', '#fff', 0.7) + drawCircle(0, 0, 6, '#fff');
      return transformShape(
        meteor,
        200 + index * 270,
        200 + getNoise(index, 7) * 280,
        0.6 + getNoise(index) * 0.6,
        -32,
      );
    }),
    drawRidge('M0 720 300 590 560 720 900 620 1200 730 1450 630 1600 690', '#1c2a66'),
    drawRidge('M0 850Q600 760 1600 860', '#0a1033'),
    drawPath('M620 850 780 660 980 850Z', '#ffb84d'),
    drawPath('M730 850 780 700 840 850Z', '#fff0b8'),
    repeatShape(4, (index) =>
      drawPine(1180 + index * 110, 860, 1 + getNoise(index) * 0.7, '#0a1033'),
    ),
  ];
}

export function drawCitySkyline(): string[] {
  const drawTower = (index: number): string => {
    const top = 400 + getNoise(index, 8) * 250;
    const windows = repeatShape(18, (windowIndex) =>
      getNoise(index * 20 + windowIndex) < 0.45
        ? ''
        : drawRectangle(
            index * 148 + 22 + (windowIndex % 3) * 34,
            top + 28 + Math.floor(windowIndex / 3) * 48,
            18,
            26,
            '#ffd98a',
            3,
          ),
    );
    return drawRectangle(index * 148, top, 130, 500, '#26205e', 8) + windows;
  };
  return [
    drawGradient(['#1e1b5e', '#a13fa0', '#ff9e7a']),
    drawStars(60),
    drawSun(1260, 190, 66, '#fff4e0'),
    repeatShape(14, (index) =>
      drawRectangle(index * 118 - 30, 300 + getNoise(index, 9) * 240, 104, 600, '#62389a', 8),
    ),
    repeatShape(11, drawTower),
    drawGradient(['#4a2f8f', '#141038'], 820),
    drawRipples(820, '#ffd98a'),
  ];
}
