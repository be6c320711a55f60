import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmSheet, ListGroup, ListRow, Text, useToast } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';
import { describeFailure } from '../shared/describeFailure';
import { useRelativeNames } from '../shared/useRelativeNames';
import { ActionProgress } from './ActionProgress';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export const DeleteAccountSheet = observer(function DeleteAccountSheet(
  sheetProps: DeleteAccountSheetProps,
): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const showToast = useToast();
  const searchCount = account.ownedSharedSearches.length;

  const deletion = useRequest(async () => {
    const result = await account.deleteAccount();
    if (result.ok) {
      showToast(t`Your account was deleted.`);
    } else {
      const advice = t(describeFailure(result.failure).description);
      showToast(t`Your account couldn’t be deleted. ${advice}`);
    }
    return result;
  });

  return (
    <>
      {deletion.isPending && <ActionProgress label={t`Deleting your account…`} />}
      <ConfirmSheet
        {...sheetProps}
        icon={Trash}
        title={t`Delete your account?`}
        description={t`Your searches, their photos and all your ratings will be deleted for good. Visits you added to other people’s searches stay, credited to “Former member”.`}
        confirmLabel={t`Delete my account`}
        onConfirm={deletion.run}
      >
        {searchCount > 0 && (
          <>
            <Text weight="semibold">
              {t`${plural(searchCount, { one: 'Your relatives will lose this search:', other: 'Your relatives will lose these # searches:' })}`}
            </Text>
            <ListGroup>
              {account.ownedSharedSearches.map((search) => (
                <SharedSearchRow key={search.id} search={search} />
              ))}
            </ListGroup>
          </>
        )}
      </ConfirmSheet>
    </>
  );
});

const SharedSearchRow = observer(function SharedSearchRow({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const relativeNames = useRelativeNames(search);
  return <ListRow title={search.record.title} subtitle={relativeNames} />;
});
