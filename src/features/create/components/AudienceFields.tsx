import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { ListingFields } from '@/components/ListingFields';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useLanguage } from '@/i18n/useLanguage';
import type { ItemKind } from '@/services/generated/schema';

import type { DetailsValues } from '../schemas';

interface AudienceFieldsProps {
  control: Control<DetailsValues>;
  kind: ItemKind;
}

/** The Discover request, which only a Post has, and the comments switch. */
export function AudienceFields({ control, kind }: AudienceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value: listing, onChange: setListing } = useController({
    control,
    name: 'listing',
  }).field;
  const comments = useController({ control, name: 'commentsEnabled' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleListing(isOn: boolean): void {
    setListing(isOn ? { category: 'other', language } : null);
    setIsSheetOpen(isOn);
  }

  return (
    <>
      <DividedCard>
        {kind === 'post' && (
          <SwitchRow
            title={t('create.details.listing')}
            subtitle={t('create.details.listingHint')}
            isOn={listing !== null}
            onChange={toggleListing}
          />
        )}
        {kind === 'post' && listing && (
          <ListRow
            icon={CATEGORY_ICONS[listing.category]}
            title={t('listing.summary', {
              category: t(`listing.category.${listing.category}`),
              language: t(`common.language.${listing.language}`),
            })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <SwitchRow
          title={t('create.details.comments')}
          subtitle={t('create.details.commentsHint')}
          isOn={comments.value}
          onChange={comments.onChange}
        />
      </DividedCard>
      {isSheetOpen && listing && (
        <Sheet title={t('create.details.listingSheet')} onClose={() => setIsSheetOpen(false)}>
          <ListingFields value={listing} onChange={setListing} />
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} className="mt-2" />
        </Sheet>
      )}
    </>
  );
}
