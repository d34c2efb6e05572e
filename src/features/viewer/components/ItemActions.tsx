import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DeleteItemSheet } from '@/components/DeleteItemSheet';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import type { Item } from '@/services/generated/schema';
import { useRemoveItemMutation } from '@/services/useAdmin';
import { useDeleteItemMutation } from '@/services/useItems';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/store/hooks';
import { itemBecameUnavailable } from '@/store/itemActions';
import { selectKnownPhrase } from '@/store/selectKnownPhrase';
import { playErrorHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { BlockAuthorSheet } from './BlockAuthorSheet';

type SheetName = 'menu' | 'delete' | 'remove' | 'block';

/** The buttons of the Viewer's bar, and the sheets that they open. */
export function ItemActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isPhraseKnown = useAppSelector((state) => selectKnownPhrase(state, item.id) !== null);
  const deletion = useDeleteItemMutation();
  const removal = useRemoveItemMutation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const isOwner = user?.id === item.author.id;

  function closeSheet(): void {
    setSheetName(null);
    deletion.reset();
    removal.reset();
  }

  function openEditor(): void {
    closeSheet();
    // The editor links here too, so returning to it keeps the stack from growing.
    const isOpenedFromEditor = navigation.getState()?.routes.at(-2)?.name === 'items/[id]/edit';
    if (isOpenedFromEditor) router.back();
    else router.push(`/items/${item.id}/edit`);
  }

  // A promise, because the live connection can clear the Viewer before this response arrives,
  // and the callbacks of `mutate` do not run after unmounting.
  function removeItem(): void {
    removal.mutateAsync(item.id).then(() => {
      dispatch(itemBecameUnavailable(item.id));
      toast.showSuccess(t('viewer.removed'));
      navigateBack();
    }, playErrorHaptic);
  }

  return (
    <>
      {(isOwner || isPhraseKnown) && (
        <IconButton
          icon="ios-share"
          label={t('viewer.share')}
          onPress={() => router.push(`/items/${item.id}/share`)}
        />
      )}
      <IconButton
        icon="more-horiz"
        label={t('viewer.moreActions')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <Sheet title={t('viewer.moreActions')} onClose={closeSheet}>
          <DividedCard>
            {isOwner && item.kind === 'board' && (
              <ListRow
                icon="edit"
                color="board"
                title={t('viewer.editBoard')}
                onPress={openEditor}
              />
            )}
            {isOwner ? (
              <ListRow
                icon="delete-outline"
                color="danger"
                title={t('common.delete')}
                onPress={() => setSheetName('delete')}
              />
            ) : (
              <ListRow
                icon="block"
                title={t('interaction.block', { name: item.author.displayName })}
                onPress={() => setSheetName('block')}
              />
            )}
            {!isOwner && user?.role === 'admin' && (
              <ListRow
                icon="gavel"
                color="danger"
                title={t('viewer.remove')}
                onPress={() => setSheetName('remove')}
              />
            )}
          </DividedCard>
        </Sheet>
      )}
      {sheetName === 'block' && <BlockAuthorSheet author={item.author} onClose={closeSheet} />}
      {sheetName === 'delete' && (
        <DeleteItemSheet
          item={item}
          deletion={deletion}
          onClose={closeSheet}
          onDeleted={navigateBack}
        />
      )}
      {sheetName === 'remove' && (
        <ConfirmSheet
          title={t('viewer.removeTitle')}
          message={t('viewer.removeMessage')}
          confirmLabel={t('viewer.remove')}
          isPending={removal.isPending}
          error={removal.error}
          onConfirm={removeItem}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
