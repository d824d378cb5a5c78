import { Button, Sheet, useIsNarrowWindow } from '@airmark/ui';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '@/components/results/joinText';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { findPersonalBest } from '@/domain/history/personalBest';
import { computeTotals } from '@/domain/history/resultTotals';
import type { RecordedSet } from '@/domain/metrics/countedJumps';
import type { Athlete, Jump } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { MoveSetSheet } from '@/features/move-set/MoveSetSheet';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { useEarlierResults } from '../../useEarlierResults';
import { DeleteJumpDialog } from './DeleteJumpDialog';
import { SetCard } from './SetCard';

type ResultSetsProps = {
  result: AthleteResult;
  onMoveSet: (set: RecordedSet) => void;
  onDeleteJump: (jump: Jump) => void;
};

function ResultSets({ result, onMoveSet, onDeleteJump }: ResultSetsProps): ReactElement[] {
  const { units } = useMetricFormat();
  const earlierResults = useEarlierResults({ ...result, protocolId: result.protocol.id });
  const personalBest = findPersonalBest(result, earlierResults ?? [], units);
  return result.sets.map(set => (
    <SetCard
      key={set.id}
      set={set}
      personalBest={personalBest}
      onMove={onMoveSet}
      onDeleteJump={onDeleteJump}
    />
  ));
}

type AthleteSetsSheetProps = {
  athlete: Athlete;
  /** The athlete's results in one session. */
  results: readonly AthleteResult[];
  onOpenAthlete: () => void;
  onClose: () => void;
};

export function AthleteSetsSheet({
  athlete,
  results,
  onOpenAthlete,
  onClose,
}: AthleteSetsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [movingSet, setMovingSet] = useState<RecordedSet | null>(null);
  const [jumpToDelete, setJumpToDelete] = useState<Jump | null>(null);

  if (movingSet) {
    return <MoveSetSheet set={movingSet} onClose={() => setMovingSet(null)} onMoved={onClose} />;
  }
  return (
    <Sheet
      title={formatAthleteName(athlete)}
      subtitle={joinCaption([
        athlete.bib && `#${athlete.bib}`,
        t('common.jumpCount', { count: computeTotals(results).jumpCount }),
      ])}
      action={
        <Button
          variant="surface"
          size="small"
          label={t('history.sets.openAthlete')}
          icon={User}
          isIconOnly={isNarrow}
          onPress={onOpenAthlete}
        />
      }
      onClose={onClose}
    >
      {results.map(result => (
        <ResultSets
          key={result.protocol.id}
          result={result}
          onMoveSet={setMovingSet}
          onDeleteJump={setJumpToDelete}
        />
      ))}
      {jumpToDelete && (
        <DeleteJumpDialog jump={jumpToDelete} onClose={() => setJumpToDelete(null)} />
      )}
    </Sheet>
  );
}
