import { drawVolcano } from '../illustrations/landscapes.js';
import { drawHouseplants } from '../illustrations/stillLifes.js';
import type { SeedItem } from '../seedItem.js';

export const MODERATION_ITEMS: SeedItem[] = [
  {
    owner: 'creator',
    title: 'Year 9 volcano pack',
    phrase: 'red lava monday',
    ageHours: 7,
    lifetimeHours: 24,
    segments: [
      { type: 'photo', illustration: drawVolcano },
      {
        type: 'text',
        text: 'Everything for Monday’s lesson. Read the table first, then try the worksheet. One question to think about: why do people choose to live next to a volcano?',
      },
      {
        type: 'table',
        rows: [
          ['Shield', 'Runny lava, gentle slopes'],
          ['Composite', 'Sticky lava, explosive'],
          ['Cinder cone', 'Small, steep, short-lived'],
        ],
      },
      {
        type: 'pdf',
        name: 'Worksheet.pdf',
        heading: 'Inside a volcano',
        lines: [
          '1. Label the crater, the vent and the magma chamber.',
          '2. What is the difference between magma and lava?',
          '3. Why are shield volcanoes so wide?',
        ],
      },
    ],
    listing: { category: 'learning', state: 'pending' },
  },
  {
    owner: 'kwame',
    title: 'Open-air film night: this month’s shorts',
    phrase: 'blankets on the lawn',
    ageHours: 4,
    lifetimeHours: 168,
    segments: [
      {
        type: 'text',
        text: 'Free entry, on the library lawn from dusk. We open with a family favourite, so bring the kids and something to sit on.',
      },
      { type: 'youtube', youtubeId: 'aqz-KE-bpKQ' },
    ],
    listing: { category: 'entertainment', state: 'pending' },
  },
  {
    owner: 'zihao',
    title: '阳台种菜入门',
    phrase: '阳台 小小 菜园',
    ageHours: 2,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawHouseplants },
      { type: 'text', text: '每天有四小时日照就能种。先从小葱和生菜开始，一个月左右就能吃上。' },
    ],
    listing: { category: 'lifestyle', state: 'pending' },
  },
  {
    owner: 'creator',
    title: 'Desk and two chairs, free to collect',
    phrase: 'oak desk free friday',
    ageHours: 12,
    lifetimeHours: 72,
    segments: [
      {
        type: 'text',
        text: 'Moving on Friday. The desk is 140 × 70 cm and comes apart. Third floor, no lift, so bring a friend.',
      },
    ],
    listing: {
      category: 'other',
      state: 'rejected',
      note: 'Discover isn’t for classified ads. Your phrase still works, so share it with your neighbours.',
    },
  },
  {
    owner: 'tomas',
    title: 'Double your followers overnight',
    phrase: 'grow fast secret trick',
    ageHours: 10,
    lifetimeHours: 72,
    segments: [
      {
        type: 'text',
        text: 'My secret method gets you 10,000 followers while you sleep. Only five places left, so send the fee today!',
      },
    ],
    reports: [
      { reason: 'spam', text: 'Asks for money up front.' },
      { reason: 'spam' },
      { reason: 'other', text: 'This looks like a scam.' },
    ],
  },
  {
    owner: 'priya',
    title: 'Street party: who brings what',
    phrase: 'maple street potluck',
    ageHours: 15,
    lifetimeHours: 72,
    segments: [
      {
        type: 'table',
        rows: [
          ['Number 4', 'Samosas'],
          ['Number 9', 'Lemonade and cups'],
          ['Number 12', 'Tables and bunting'],
        ],
      },
    ],
    comments: [
      { author: 'creator', text: 'We can lend a gazebo.' },
      { author: 'tomas', text: 'Cheap followers here!!! Ask me how!!!', reportReason: 'spam' },
    ],
  },
];
