import {
  drawKarstRiver,
  drawLakeCabin,
  drawMeteorShower,
  drawRiverValley,
} from '../illustrations/landscapes.js';
import type { SeedItem } from '../seedItem.js';

export const SEED_PHRASE = 'blue river seven';

export const UNLISTED_ITEMS: SeedItem[] = [
  {
    owner: 'creator',
    title: 'Saturday paddle on the Blue River',
    phrase: SEED_PHRASE,
    ageHours: 3,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawRiverValley },
      {
        type: 'text',
        text: 'Seven of us, four boats and 14 easy kilometres. We put in below the old mill and take out at the ferry café, where lunch is booked.\n\nBring shoes that can get wet and a dry change of clothes for the ride back.',
      },
      {
        type: 'table',
        rows: [
          ['Meet', 'Saturday, 08:30'],
          ['Where', 'Mill Lane car park'],
          ['Boat hire', '€18 each'],
          ['Lunch', 'Ferry café, 13:00'],
        ],
      },
      {
        type: 'pdf',
        name: 'Packing list.pdf',
        heading: 'Packing list',
        lines: [
          'Buoyancy aid (we have two spares)',
          'Shoes that can get wet',
          'Dry bag with a change of clothes',
          'One litre of water and a snack',
          'Sun cream and a hat',
        ],
      },
      { type: 'video', illustration: drawLakeCabin },
      { type: 'text', text: 'For the minibus home, as promised to the kids:' },
      { type: 'youtube', youtubeId: 'aqz-KE-bpKQ' },
    ],
    voters: ['tomas', 'priya', 'kwame'],
    comments: [
      { author: 'tomas', text: 'I can take two more in my car, leaving at 07:45.' },
      { author: 'priya', text: 'Save me a seat! I’ll bring cardamom buns.' },
    ],
  },
  {
    owner: 'creator',
    kind: 'board',
    title: 'Lakeside cabin guide',
    phrase: 'quiet pine cabin',
    ageHours: 20,
    lifetimeHours: 72,
    segments: [
      { type: 'photo', illustration: drawLakeCabin },
      {
        type: 'text',
        text: 'Welcome! The key is in the lockbox by the porch. Help yourself to firewood, and take the canoe out whenever the lake is calm.',
      },
      {
        type: 'table',
        rows: [
          ['Wi-Fi', 'Lakeside-5G'],
          ['Password', 'loon-paddle-42'],
          ['Lockbox', '4 7 1 9'],
          ['Check-out', 'Sunday, 11:00'],
        ],
      },
      {
        type: 'pdf',
        name: 'Trail guide.pdf',
        heading: 'Trails from the cabin',
        lines: [
          'Shore loop: 3 km, flat, starts at the jetty',
          'Heron marsh: 6 km, boardwalk, best at dawn',
          'Fire tower: 9 km, 340 m of climbing',
          'Follow the blue markers to get back to the cabin.',
        ],
      },
      { type: 'photo', illustration: drawMeteorShower },
      {
        type: 'text',
        text: 'On a clear night, turn off the porch light and walk up to the meadow. Give your eyes ten minutes.',
      },
    ],
    voters: ['tomas', 'priya', 'kwame', 'xiaoyu'],
    comments: [
      { author: 'kwame', text: 'Just arrived. What a view!' },
      { author: 'priya', text: 'Is there a coffee grinder, or should we bring it ground?' },
      { author: 'creator', text: 'Top shelf, behind the blue mugs.' },
    ],
  },
  {
    owner: 'xiaoyu',
    kind: 'board',
    title: '周末徒步路线',
    phrase: '山间 小路 清晨',
    ageHours: 6,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawKarstRiver },
      {
        type: 'text',
        text: '这周六走江边的老路，全程约 12 公里，基本没有爬升。集合时间如有变动，我会直接改在这里。',
      },
      {
        type: 'table',
        rows: [
          ['集合', '周六 7:30，汽车站东门'],
          ['午餐', '自带，终点有米粉店'],
          ['返程', '16:00 班车'],
        ],
      },
      {
        type: 'pdf',
        name: '徒步须知.pdf',
        heading: 'River trail',
        lines: [
          '07:30  Meet at the east gate',
          '08:15  Start of the river trail',
          '12:00  Lunch at the ferry',
          '16:00  Bus home',
        ],
      },
    ],
    voters: ['zihao'],
    comments: [{ author: 'zihao', text: '收到，我带急救包。' }],
  },
];
