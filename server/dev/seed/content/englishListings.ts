import { drawAlpineSunset, drawLakeCabin, drawMeteorShower } from '../illustrations/landscapes.js';
import {
  drawDalBowl,
  drawHouseplants,
  drawRunningTrack,
  drawTurntable,
} from '../illustrations/stillLifes.js';
import type { SeedItem } from '../seedItem.js';

export const ENGLISH_LISTINGS: SeedItem[] = [
  {
    owner: 'creator',
    title: 'Three days in the Dolomites without a car',
    phrase: 'pink peaks by bus',
    ageHours: 2,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawAlpineSunset },
      {
        type: 'text',
        text: 'You don’t need to drive. Take the train to Dobbiaco, sleep there all three nights and let the valley buses do the rest. The first bus of the day gets you on the trail an hour ahead of the crowds.',
      },
      {
        type: 'table',
        rows: [
          ['Day 1', 'Lago di Braies, shore path'],
          ['Day 2', 'Tre Cime loop, 10 km'],
          ['Day 3', 'Prato Piazza and strudel'],
          ['Book ahead', 'The Tre Cime shuttle'],
        ],
      },
      { type: 'photo', illustration: drawLakeCabin },
      {
        type: 'text',
        text: 'Stay for sunset at least once. The rock turns pink for about ten minutes, and it is worth the cold walk down.',
      },
    ],
    listing: { category: 'travel', state: 'approved' },
    voters: ['tomas', 'priya', 'kwame', 'xiaoyu', 'zihao', 'admin'],
    comments: [
      { author: 'tomas', text: 'Did this in September. The early bus tip is gold.' },
      { author: 'priya', text: 'Is day 2 all right with an eight-year-old?' },
      { author: 'creator', text: 'Yes, if you allow five hours and stop at the hut for lunch.' },
      { author: 'kwame', text: 'Well, that settles the summer.' },
    ],
  },
  {
    owner: 'priya',
    title: 'Weeknight dal in 25 minutes',
    phrase: 'red lentil tuesday',
    ageHours: 5,
    lifetimeHours: 72,
    segments: [
      { type: 'photo', illustration: drawDalBowl },
      {
        type: 'text',
        text: 'Red lentils, one onion and spices you already own. Simmer the lentils with turmeric until they collapse. Meanwhile fry the cumin, onion and garlic in ghee, then pour it over while it still sizzles.',
      },
      {
        type: 'table',
        rows: [
          ['Red lentils', '200 g, rinsed'],
          ['Water', '750 ml'],
          ['Turmeric', '½ tsp'],
          ['Cumin seeds', '1 tsp'],
          ['Garlic', '4 cloves'],
          ['Lime', 'Half, at the end'],
        ],
      },
    ],
    listing: { category: 'food', state: 'approved' },
    voters: ['creator', 'tomas', 'kwame', 'xiaoyu', 'zihao'],
    comments: [
      { author: 'kwame', text: 'Made it tonight with a handful of spinach. No leftovers.' },
      { author: 'creator', text: 'The lime makes it.' },
    ],
  },
  {
    owner: 'kwame',
    title: 'Five Git commands that undo almost anything',
    phrase: 'reflog saves the day',
    ageHours: 9,
    lifetimeHours: 24,
    segments: [
      {
        type: 'text',
        text: 'Everyone on my team has asked for these at least once. If it was ever committed, it is almost certainly still there, so breathe and start with the reflog.',
      },
      {
        type: 'table',
        rows: [
          ['Find lost work', 'git reflog'],
          ['Unstage a file', 'git restore --staged'],
          ['Fix the last commit', 'git commit --amend'],
          ['Undo a pushed commit', 'git revert'],
          ['Leave a bad merge', 'git merge --abort'],
        ],
      },
    ],
    listing: { category: 'technology', state: 'approved' },
    voters: ['tomas', 'priya', 'zihao'],
    comments: [{ author: 'zihao', text: 'The reflog rescued my whole Friday.' }],
  },
  {
    owner: 'tomas',
    title: 'How to watch a meteor shower',
    phrase: 'dark sky warm socks',
    ageHours: 14,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawMeteorShower },
      {
        type: 'text',
        text: 'Leave the telescope at home. You want as much sky as possible, a mat to lie on and twenty minutes without looking at your phone.',
      },
      {
        type: 'table',
        rows: [
          ['Best time', 'After midnight'],
          ['Look', 'Straight up, away from the Moon'],
          ['Bring', 'A red torch and a flask'],
        ],
      },
    ],
    listing: { category: 'learning', state: 'approved' },
    voters: ['creator', 'priya', 'kwame', 'xiaoyu'],
    comments: [{ author: 'priya', text: 'We counted 31 from the allotment last time.' }],
  },
  {
    owner: 'kwame',
    title: 'Your first 5K: the four-week plan our club uses',
    phrase: 'slow laps add up',
    ageHours: 26,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawRunningTrack },
      {
        type: 'text',
        text: 'Three sessions a week, all slow enough to chat. If you can already walk briskly for half an hour, you are ready for week one.',
      },
      {
        type: 'table',
        rows: [
          ['Week 1', 'Run 2 min, walk 1, × 7'],
          ['Week 2', 'Run 4 min, walk 1, × 5'],
          ['Week 3', 'Run 8 min, walk 1, × 3'],
          ['Week 4', 'Run 15 min, walk 1, × 2'],
        ],
      },
    ],
    listing: { category: 'sports', state: 'approved' },
    voters: ['creator', 'tomas', 'priya'],
  },
  {
    owner: 'tomas',
    title: 'Six records for a slow Sunday',
    phrase: 'needle drop sunday',
    ageHours: 31,
    lifetimeHours: 72,
    segments: [
      { type: 'photo', illustration: drawTurntable },
      { type: 'text', text: 'In playing order, from the first coffee to the washing-up.' },
      {
        type: 'table',
        rows: [
          ['Nick Drake', 'Bryter Layter'],
          ['João Gilberto', 'Amoroso'],
          ['Alice Coltrane', 'Journey in Satchidananda'],
          ['Cesária Évora', 'Miss Perfumado'],
          ['Bill Evans', 'Waltz for Debby'],
          ['Nina Simone', 'Pastel Blues'],
        ],
      },
    ],
    listing: { category: 'music', state: 'approved' },
    voters: ['creator', 'kwame'],
    comments: [{ author: 'creator', text: 'Amoroso with the window open. Perfect.' }],
  },
  {
    owner: 'priya',
    title: 'Houseplants that forgive you',
    phrase: 'thirsty little jungle',
    ageHours: 44,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawHouseplants },
      {
        type: 'text',
        text: 'I have killed enough ferns to know. These three survived a dark flat and a month away. Water only when the soil is dry to the second knuckle.',
      },
      {
        type: 'table',
        rows: [
          ['Pothos', 'Any light, water weekly'],
          ['Snake plant', 'Shade, water monthly'],
          ['Rubber plant', 'Bright spot, every 10 days'],
        ],
      },
    ],
    listing: { category: 'lifestyle', state: 'approved' },
    voters: ['creator', 'tomas', 'xiaoyu', 'zihao'],
  },
  {
    owner: 'tomas',
    title: 'What to charge for your first freelance job',
    phrase: 'day rate napkin maths',
    ageHours: 58,
    lifetimeHours: 72,
    segments: [
      {
        type: 'text',
        text: 'Take the salary you would accept, add a third for tax, tools and sick days, and divide by the days you can really bill. It is fewer than you think.',
      },
      {
        type: 'table',
        rows: [
          ['Target salary', '€45,000'],
          ['With overheads', '€60,000'],
          ['Billable days', '150'],
          ['Day rate', '€400'],
        ],
      },
    ],
    listing: { category: 'business', state: 'approved' },
    voters: ['priya', 'kwame'],
    comments: [{ author: 'priya', text: 'I wish I had seen this two years ago.' }],
  },
];
