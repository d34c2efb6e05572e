import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SegmentEditor } from '@/features/segments/editor/SegmentEditor';
import { draftChanged } from '@/store/draftsSlice';
import { selectIsImporting } from '@/store/fileImportsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { DraftGate, type DraftProps } from './components/DraftGate';
import { EmptyContent } from './components/EmptyContent';
import { StepIndicator } from './components/StepIndicator';

function DraftContent({ user, draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEmpty = draft.segments.length === 0;
  const isImporting = useAppSelector((state) => selectIsImporting(state, user.id));
  const idleNote = isEmpty ? 'create.blocker.noSegments' : 'create.content.saved';

  return (
    <Screen>
      <NavigationBar
        title={t(`create.newItem.${draft.kind}`)}
        actions={
          !isEmpty && (
            <TextButton
              label={t('create.preview.title')}
              onPress={() => router.navigate('/draft/preview')}
              className="px-3"
            />
          )
        }
      />
      <StepIndicator step={2} />
      <SegmentEditor
        editorId={user.id}
        segments={draft.segments}
        onChange={(segments) => dispatch(draftChanged({ userId: user.id, changes: { segments } }))}
        header={
          <View className={isEmpty ? 'gap-3.5' : '-mb-2'}>
            <Text role="heading" variant="title">
              {t('create.content.heading')}
            </Text>
            {isEmpty && <EmptyContent />}
          </View>
        }
      />
      <ActionFooter note={t(isImporting ? 'create.blocker.importing' : idleNote)}>
        <Button
          label={t('common.next')}
          isDisabled={isEmpty || isImporting}
          onPress={() => router.navigate('/draft/details')}
        />
      </ActionFooter>
    </Screen>
  );
}

export function DraftContentScreen(): ReactElement {
  return <DraftGate component={DraftContent} />;
}
