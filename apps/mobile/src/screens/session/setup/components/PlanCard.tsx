import { ListGroup, ListRow, Tile } from '@airmark/ui';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProtocolPictogram } from '@/components/protocols/ProtocolPictogram';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Roster } from '@/domain/records/records';
import type { TargetRule } from '@/domain/targets/targets';
import { useTargetText } from '@/features/live-session/targets/useTargetText';

function useTargetsSummary(targets: readonly TargetRule[]): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatTarget } = useTargetText();
  const sharedTargets = targets.filter(target => target.athleteId === null);
  const personalCount = targets.length - sharedTargets.length;

  if (targets.length === 0) {
    return { title: t('setup.targets.none'), subtitle: t('setup.targets.optional') };
  }
  if (sharedTargets.length === 0) {
    return {
      title: t('setup.targets.personalOnly', { count: personalCount }),
      subtitle: t('targets.title'),
    };
  }
  const shared = t('setup.targets.shared', { count: sharedTargets.length });
  return {
    title: sharedTargets.map(formatTarget).join(', '),
    subtitle:
      personalCount === 0 ? shared : t('setup.targets.withPersonal', { shared, personalCount }),
  };
}

type PlanCardProps = {
  roster: Roster;
  protocol: Protocol;
  targets: readonly TargetRule[];
  onPressRoster: () => void;
  onPressProtocol: () => void;
  onPressTargets: () => void;
};

export function PlanCard({
  roster,
  protocol,
  targets,
  onPressRoster,
  onPressProtocol,
  onPressTargets,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const targetsSummary = useTargetsSummary(targets);
  return (
    <ListGroup>
      <ListRow
        title={roster.name}
        subtitle={t('setup.roster')}
        leading={<Tile icon={Users} />}
        hasChevron
        onPress={onPressRoster}
      />
      <ListRow
        title={protocol.name}
        subtitle={t('setup.protocol')}
        leading={<ProtocolPictogram protocol={protocol} />}
        hasChevron
        onPress={onPressProtocol}
      />
      <ListRow
        {...targetsSummary}
        leading={<Tile icon={Target} />}
        hasChevron
        onPress={onPressTargets}
      />
    </ListGroup>
  );
}
