import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, MenuItem, MenuSheet, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SearchStore } from '../../stores/SearchStore';
import { DeleteSearchSheet } from '../shared/DeleteSearchSheet';
import { LeaveSearchSheet } from '../shared/LeaveSearchSheet';
import { MemberSummary } from '../shared/MemberSummary';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useSpreadsheetExport } from '../shared/useSpreadsheetExport';

/** The native header of a search, with its menu. */
export const SearchHeader = observer(function SearchHeader({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const exportSpreadsheet = useSpreadsheetExport(search);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openMembers = (): void => navigation.push(`/searches/${search.id}/members`);

  return (
    <>
      <ScreenHeader title={search.record.title}>
        {search.members.isShared ? (
          <Touchable onPress={openMembers} style={styles.avatars}>
            <MemberSummary search={search} backgroundColor="background" />
          </Touchable>
        ) : (
          <IconButton icon={UserPlus} label={t`Invite a relative`} onPress={openMembers} />
        )}
        <IconButton icon={Ellipsis} label={t`Search menu`} onPress={() => setOpenSheet('menu')} />
      </ScreenHeader>

      <MenuSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={search.record.title}>
        <MenuItem icon={Users} label={t`Members`} onPress={openMembers} />
        {search.isOwner && (
          <MenuItem
            icon={Pencil}
            label={t`Edit search`}
            onPress={() => navigation.push(`/searches/${search.id}/edit`)}
          />
        )}
        {search.visits.byId.size > 0 && (
          <MenuItem
            icon={FileSpreadsheet}
            label={t`Export as a spreadsheet`}
            onPress={exportSpreadsheet}
          />
        )}
        {search.isOwner ? (
          <MenuItem
            isDestructive
            icon={Trash}
            label={t`Delete search`}
            onPress={() => setOpenSheet('delete')}
          />
        ) : (
          <MenuItem
            isDestructive
            icon={LogOut}
            label={t`Leave search`}
            onPress={() => setOpenSheet('leave')}
          />
        )}
      </MenuSheet>
      <DeleteSearchSheet
        search={search}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.dismissTo('/')}
      />
      <LeaveSearchSheet search={search} isOpen={openSheet === 'leave'} onClose={closeSheet} />
    </>
  );
});

const styles = StyleSheet.create({ avatars: { justifyContent: 'center' } });
