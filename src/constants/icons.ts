import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { Category, ItemKind } from '@/services/generated/schema';

import type { ColorName } from './tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const KIND_APPEARANCE: Record<ItemKind, { icon: IconName; color: ColorName }> = {
  post: { icon: 'article', color: 'accent' },
  board: { icon: 'dashboard', color: 'board' },
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  travel: 'flight',
  food: 'restaurant',
  learning: 'school',
  technology: 'memory',
  business: 'work',
  health: 'favorite',
  sports: 'sports-soccer',
  music: 'music-note',
  art: 'palette',
  entertainment: 'theaters',
  gaming: 'sports-esports',
  news: 'newspaper',
  lifestyle: 'spa',
  events: 'event',
  other: 'category',
};
