import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { SessionDetail } from '@/application/history/sessionDetail';
import type { AthleteResult } from '@/domain/history/athleteResult';
import type { Protocol } from '@/domain/protocols/protocol';

import { AthleteSetsSheet } from './AthleteSetsSheet';
import { ResultList } from './ResultList';

function sortProtocolFirst(results: readonly AthleteResult[], protocolId: string): AthleteResult[] {
  return [
    ...results.filter(result => result.protocol.id === protocolId),
    ...results.filter(result => result.protocol.id !== protocolId),
  ];
}

type SessionResultsProps = {
  detail: SessionDetail;
  protocol: Protocol;
  /** The athlete whose sets are open at first. */
  initialAthleteId: string | undefined;
  onSelectProtocol: (protocolId: string) => void;
};

export function SessionResults({
  detail,
  protocol,
  initialAthleteId,
  onSelectProtocol,
}: SessionResultsProps): ReactElement {
  const navigation = useNavigation();
  const [athleteId, setAthleteId] = useState(initialAthleteId);
  const closeSets = () => setAthleteId(undefined);
  const athlete = athleteId === undefined ? undefined : detail.athleteById.get(athleteId);
  const athleteResults = detail.results.filter(result => result.athleteId === athleteId);

  return (
    <>
      <ResultList
        detail={detail}
        protocol={protocol}
        onSelectProtocol={onSelectProtocol}
        onSelectAthlete={setAthleteId}
      />
      {athlete && athleteResults.length > 0 && (
        <AthleteSetsSheet
          athlete={athlete}
          results={sortProtocolFirst(athleteResults, protocol.id)}
          onOpenAthlete={() => {
            closeSets();
            navigation.navigate('AthleteDetail', { athleteId: athlete.id });
          }}
          onClose={closeSets}
        />
      )}
    </>
  );
}
