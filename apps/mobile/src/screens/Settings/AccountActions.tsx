import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { ListGroup, ListRow, Sheet, useCloseSheet } from '../../components';
import { DisplayNameForm } from '../SignIn/DisplayNameForm';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheets } from './SignOutSheets';

export function AccountActions(): ReactNode {
  const { t } = useLingui();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow icon={UserRound} title={t`Change my name`} onPress={() => setOpenSheet('name')} />
        <ListRow icon={LogOut} title={t`Sign out`} onPress={() => setOpenSheet('signOut')} />
        <ListRow
          isDestructive
          icon={Trash}
          title={t`Delete account`}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
        title={t`Change my name`}
        description={t`Your relatives see it beside your scores.`}
      >
        <NameSheetForm />
      </Sheet>
      <SignOutSheets isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}

function NameSheetForm(): ReactNode {
  const { t } = useLingui();
  const closeSheet = useCloseSheet();
  return <DisplayNameForm submitLabel={t`Save`} onSaved={closeSheet} />;
}
