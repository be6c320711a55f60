import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { MissingScreen } from '../shared/MissingScreen';
import { SearchGuard } from '../shared/SearchGuard';
import { SearchEditor } from './SearchEditor';

export function EditSearchScreen({ searchId }: { searchId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <SearchGuard searchId={searchId}>
      {(search) =>
        search.isOwner ? (
          <SearchEditor search={search} />
        ) : (
          <MissingScreen
            title={t`Only its owner can edit this search`}
            description={t`You can still add visits and set your own priorities.`}
            exitLabel={t`Back to the visits`}
            exitHref={`/searches/${searchId}`}
          />
        )
      }
    </SearchGuard>
  );
}
