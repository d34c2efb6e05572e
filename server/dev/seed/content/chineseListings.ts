import { drawCitySkyline, drawKarstRiver } from '../illustrations/landscapes.js';
import { drawDumplingSteamer, drawLanterns } from '../illustrations/stillLifes.js';
import type { SeedItem } from '../seedItem.js';

export const CHINESE_LISTINGS: SeedItem[] = [
  {
    owner: 'xiaoyu',
    title: '阳朔三日慢游：竹筏、骑行和日出',
    phrase: '漓江 竹筏 晨雾',
    ageHours: 1,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawKarstRiver },
      {
        type: 'text',
        text: '别把行程排太满。住在遇龙河边，早上七点前出门，江面有雾，路上几乎没有人。下午最热的时候，就回院子里喝茶。',
      },
      {
        type: 'table',
        rows: [
          ['第一天', '遇龙河竹筏，傍晚骑行'],
          ['第二天', '相公山日出，兴坪古镇'],
          ['第三天', '逛早市，吃啤酒鱼'],
          ['人均', '约 1200 元'],
        ],
      },
    ],
    listing: { category: 'travel', state: 'approved' },
    voters: ['zihao', 'creator', 'tomas', 'priya', 'kwame'],
    comments: [
      { author: 'zihao', text: '看日出要几点出发？' },
      { author: 'xiaoyu', text: '夏天四点半，记得带手电筒。' },
    ],
  },
  {
    owner: 'zihao',
    title: '在家也能做的小笼包',
    phrase: '一笼 热气 腾腾',
    ageHours: 4,
    lifetimeHours: 72,
    segments: [
      { type: 'photo', illustration: drawDumplingSteamer },
      {
        type: 'text',
        text: '汤汁的秘密是皮冻。前一晚熬好冷藏，切碎后拌进肉馅。皮要中间厚、边上薄，水开后上锅，大火蒸八分钟。',
      },
      {
        type: 'table',
        rows: [
          ['中筋面粉', '250 克'],
          ['温水', '135 克'],
          ['猪前腿肉', '300 克'],
          ['皮冻', '150 克'],
          ['葱姜水', '60 克'],
        ],
      },
    ],
    listing: { category: 'food', state: 'approved' },
    voters: ['xiaoyu', 'priya', 'creator', 'kwame'],
    comments: [{ author: 'xiaoyu', text: '第一次做就没破皮，太有成就感了！' }],
  },
  {
    owner: 'xiaoyu',
    title: '久坐一族的五分钟拉伸',
    phrase: '起身 伸个 懒腰',
    ageHours: 8,
    lifetimeHours: 24,
    segments: [
      {
        type: 'text',
        text: '每工作一小时做一遍，不用换衣服，也不用垫子。动作放慢，有轻微的牵拉感就够了，觉得疼就停下。',
      },
      {
        type: 'table',
        rows: [
          ['颈部侧伸', '左右各 20 秒'],
          ['肩部绕环', '前后各 10 次'],
          ['坐姿转体', '左右各 30 秒'],
          ['站立提踵', '20 次'],
        ],
      },
    ],
    listing: { category: 'health', state: 'approved' },
    voters: ['zihao', 'tomas'],
  },
  {
    owner: 'zihao',
    title: '用手机拍好城市夜景',
    phrase: '蓝调 时刻 天台',
    ageHours: 17,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawCitySkyline },
      {
        type: 'text',
        text: '最好看的夜景不在深夜，而在日落后的半小时：天还是蓝紫色，灯已经亮了。找一处有水面的地方，倒影会让画面丰富很多。',
      },
      {
        type: 'table',
        rows: [
          ['时间', '日落后 20 到 40 分钟'],
          ['曝光补偿', '降低 0.7 档'],
          ['防抖', '靠在栏杆上，定时 3 秒'],
        ],
      },
    ],
    listing: { category: 'art', state: 'approved' },
    voters: ['xiaoyu', 'creator', 'tomas'],
    comments: [{ author: 'xiaoyu', text: '定时这个办法真管用。' }],
  },
  {
    owner: 'xiaoyu',
    title: '老街灯会游览攻略',
    phrase: '花灯 月下 相见',
    ageHours: 29,
    lifetimeHours: 168,
    segments: [
      { type: 'photo', illustration: drawLanterns },
      {
        type: 'text',
        text: '从北门进、南门出，一路顺着人流，不用走回头路。带小朋友的话，建议亮灯前就到，先去领灯谜卡。',
      },
      {
        type: 'table',
        rows: [
          ['亮灯', '每晚 18:00'],
          ['舞龙', '19:30，钟楼广场'],
          ['门票', '免费，无需预约'],
        ],
      },
    ],
    listing: { category: 'events', state: 'approved' },
    voters: ['zihao', 'priya', 'kwame'],
  },
  {
    owner: 'zihao',
    title: '四款十分钟就能教会的桌游',
    phrase: '周五 桌游 之夜',
    ageHours: 40,
    lifetimeHours: 72,
    segments: [
      { type: 'text', text: '朋友聚会最怕讲规则讲半小时。这四款开盒就能玩，爸妈也能很快上手。' },
      {
        type: 'table',
        rows: [
          ['璀璨宝石', '2 到 4 人，30 分钟'],
          ['花砖物语', '2 到 4 人，40 分钟'],
          ['行动代号', '4 人以上，15 分钟'],
          ['卡卡颂', '2 到 5 人，35 分钟'],
        ],
      },
    ],
    listing: { category: 'gaming', state: 'approved' },
    voters: ['xiaoyu', 'kwame'],
  },
];
