import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCE } from '@/constants/icons';
import type { ItemKind } from '@/services/generated/schema';

import { Badge } from './Badge';

export function KindBadge({ kind }: { kind: ItemKind }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.kind.${kind}`)} {...KIND_APPEARANCE[kind]} />;
}
