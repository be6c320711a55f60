import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { SectionTabs } from '../../components';
import { CompareSection } from '../Compare/CompareSection';
import { CriteriaSection } from '../Criteria/CriteriaSection';
import { InsightsSection } from '../Insights/InsightsSection';
import { SearchGuard } from '../shared/SearchGuard';
import { VisitsSection } from '../Visits/VisitsSection';
import { SearchHeader } from './SearchHeader';

const SECTIONS = [
  { name: 'visits', label: msg`Visits`, Component: VisitsSection },
  { name: 'compare', label: msg`Compare`, Component: CompareSection },
  { name: 'insights', label: msg`Insights`, Component: InsightsSection },
  { name: 'criteria', label: msg`Criteria`, Component: CriteriaSection },
] as const;

interface SearchScreenProps {
  searchId: string;
  /** A missing or unknown name shows the visits. */
  sectionName?: string;
}

export function SearchScreen({ searchId, sectionName }: SearchScreenProps): ReactNode {
  const { t } = useLingui();
  const router = useRouter();
  const section = SECTIONS.find(({ name }) => name === sectionName) ?? SECTIONS[0];

  return (
    <SearchGuard searchId={searchId}>
      {(search) => (
        <>
          <SearchHeader search={search} />
          <SectionTabs
            options={SECTIONS.map(({ name, label }) => ({ value: name, label: t(label) }))}
            value={section.name}
            onChange={(name) => router.setParams({ section: name })}
          />
          <section.Component key={search.id} search={search} />
        </>
      )}
    </SearchGuard>
  );
}
