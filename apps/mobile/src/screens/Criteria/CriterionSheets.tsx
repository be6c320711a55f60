import { useLingui } from '@lingui/react/macro';
import { type Criterion, MAX_STARS, type PriorityFields } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmSheet, MenuItem, MenuSheet, OptionSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { CriterionNameSheet } from './CriterionNameSheet';
import { getMustHaveLabel } from './getMustHaveLabel';
import { ReorderSheet } from './ReorderSheet';

export type CriterionSheetName = 'menu' | 'mustHave' | 'rename' | 'reorder' | 'delete';

const MINIMUM_STARS_VALUES = [null, ...range(1, MAX_STARS + 1)];

interface CriterionSheetsProps {
  search: SearchStore;
  criterion: Criterion;
  openSheet: CriterionSheetName | null;
  onOpenSheetChange: (sheetName: CriterionSheetName | null) => void;
}

/** A criterion's menu, and the sheets that it leads to. */
export const CriterionSheets = observer(function CriterionSheets({
  search,
  criterion,
  openSheet,
  onOpenSheetChange,
}: CriterionSheetsProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const { id, name } = criterion;
  const priority = search.priorities.getPriority(search.ownProfile.id, id);
  const minimumStars = priority?.minimumStars ?? null;
  const canManage = search.canManageRecord(criterion);
  const closeSheet = (): void => onOpenSheetChange(null);
  const setPriority = (update: Partial<PriorityFields>): boolean =>
    save(() => search.priorities.setPriority(id, update));

  return (
    <>
      <MenuSheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={name}>
        <MenuItem
          icon={ShieldCheck}
          label={t`Must-have`}
          description={t(getMustHaveLabel(minimumStars))}
          onPress={() => onOpenSheetChange('mustHave')}
        />
        {!priority && (
          <MenuItem
            icon={EyeOff}
            label={t`Leave it out of my scores`}
            onPress={() => setPriority({ weight: 0 })}
          />
        )}
        {canManage && (
          <MenuItem icon={Pencil} label={t`Rename`} onPress={() => onOpenSheetChange('rename')} />
        )}
        {search.criteria.all.length > 1 && (
          <MenuItem
            icon={ArrowUpDown}
            label={t`Reorder`}
            onPress={() => onOpenSheetChange('reorder')}
          />
        )}
        {canManage && (
          <MenuItem
            isDestructive
            icon={Trash}
            label={t`Delete criterion`}
            onPress={() => onOpenSheetChange('delete')}
          />
        )}
      </MenuSheet>
      <OptionSheet
        isOpen={openSheet === 'mustHave'}
        onClose={closeSheet}
        title={t`Must-have`}
        description={t`A home that you rate below this minimum on “${name}” is flagged. Its score stays the same.`}
        options={MINIMUM_STARS_VALUES.map((value) => ({
          value,
          label: t(getMustHaveLabel(value)),
        }))}
        value={minimumStars}
        onChange={(value) => setPriority({ minimumStars: value })}
      />
      <CriterionNameSheet
        search={search}
        criterion={criterion}
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <ReorderSheet search={search} isOpen={openSheet === 'reorder'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        icon={Trash}
        title={t`Delete “${name}”?`}
        description={
          search.members.isShared
            ? t`Scores will change for every member: this criterion’s priorities and ratings will be deleted.`
            : t`Scores will change: this criterion’s priority and ratings will be deleted.`
        }
        confirmLabel={t`Delete`}
        onConfirm={() => save(() => search.criteria.deleteCriterion(id))}
      />
    </>
  );
});
