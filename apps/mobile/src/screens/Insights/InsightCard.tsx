import type { Insights, ListingInsights } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';

export interface InsightsProps {
  search: SearchStore;
  insights: Insights;
}

export interface ListingProps {
  search: SearchStore;
  listing: ListingInsights;
}

interface InsightCardProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function InsightCard({ title, description, children }: InsightCardProps): ReactNode {
  return (
    <Card>
      <View>
        <Text role="heading" variant="control" weight="semibold">
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
