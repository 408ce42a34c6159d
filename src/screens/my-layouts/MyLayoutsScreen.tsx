import Bookmark from 'lucide-react-native/icons/bookmark';
import {FlatList} from 'react-native';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {useTranslation} from '@/i18n/useTranslation';
import {DeleteLayoutSheet} from './DeleteLayoutSheet';
import {LayoutNameSheet} from '@/features/save-layout/LayoutNameSheet';
import {SavedLayoutRow} from './SavedLayoutRow';
import {styles} from './styles';
import {useMyLayoutsViewModel} from './useMyLayoutsViewModel';

export function MyLayoutsScreen() {
  const t = useTranslation();
  const viewModel = useMyLayoutsViewModel();
  const {layoutToRename, layoutToDelete} = viewModel;

  return (
    <Screen title={t('settings.menu.myLayouts')}>
      <FlatList
        data={viewModel.savedLayouts}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({item}) => (
          <SavedLayoutRow
            savedLayout={item}
            attemptCount={viewModel.getAttemptCount(item)}
            onOpen={viewModel.openLayout}
            onRename={viewModel.setLayoutToRename}
            onDelete={viewModel.setLayoutToDelete}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title={t('layouts.empty.title')}
            message={t('layouts.empty.message')}>
            <Button
              variant="primary"
              label={t('layouts.empty.action')}
              onPress={viewModel.openTable}
            />
          </EmptyState>
        }
      />
      {layoutToRename && (
        <LayoutNameSheet
          title={t('layouts.rename')}
          initialName={layoutToRename.name}
          onSave={name => viewModel.saveName(layoutToRename, name)}
          onClose={() => viewModel.setLayoutToRename(null)}
        />
      )}
      {layoutToDelete && (
        <DeleteLayoutSheet
          savedLayout={layoutToDelete}
          attemptCount={viewModel.getAttemptCount(layoutToDelete)}
          onConfirm={() => viewModel.confirmDeletion(layoutToDelete)}
          onCancel={() => viewModel.setLayoutToDelete(null)}
        />
      )}
    </Screen>
  );
}
