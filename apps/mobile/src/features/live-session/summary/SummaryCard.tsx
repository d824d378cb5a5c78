import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PersonalBestBadge, ShortPersonalBestBadge } from '@/components/results/PersonalBestBadge';
import { listCountedJumps } from '@/domain/metrics/countedJumps';
import { summarizeSet } from '@/domain/metrics/setSummary';

import { useLiveLayout } from '../useLiveLayout';
import type { SetView } from '../useSetView';
import { EmptySummary } from './EmptySummary';
import { RankBadge } from './RankBadge';
import { SummaryDetails } from './SummaryDetails';
import { SummaryHeadline } from './SummaryHeadline';

const CARD_PADDING = 18;

type SummaryBadgesProps = { view: SetView };

function SummaryBadges({ view }: SummaryBadgesProps): ReactElement {
  const { isNarrow } = useLiveLayout();
  const { personalBest } = view;
  return (
    <>
      <RankBadge view={view} />
      {personalBest &&
        (isNarrow ? <ShortPersonalBestBadge /> : <PersonalBestBadge personalBest={personalBest} />)}
    </>
  );
}

type SummaryCardProps = {
  view: SetView;
  /** False draws only the numbers, at their final position. */
  showsDetails: boolean;
};

export function SummaryCard({ view, showsDetails }: SummaryCardProps): ReactElement {
  const { mainPaneWidth, isSplit } = useLiveLayout();
  const { recordedSet } = view;
  const summary = recordedSet && summarizeSet(recordedSet);
  const countedJumps = recordedSet ? listCountedJumps(recordedSet) : [];
  if (!summary || countedJumps.length === 0) return <EmptySummary view={view} />;

  const width = mainPaneWidth - 2 * CARD_PADDING;
  return (
    <View
      className={`justify-between gap-2.5 rounded-hero ${showsDetails ? 'bg-inverse' : ''} ${isSplit ? 'grow' : ''}`}
      style={{ padding: CARD_PADDING }}
    >
      <SummaryHeadline
        summary={summary}
        lastJump={countedJumps.length > 1 ? countedJumps.at(-1) : undefined}
        isPersonalBest={view.personalBest !== null}
        badges={showsDetails && <SummaryBadges view={view} />}
        width={width}
      />
      {showsDetails && (
        <SummaryDetails view={view} summary={summary} countedJumps={countedJumps} width={width} />
      )}
    </View>
  );
}
