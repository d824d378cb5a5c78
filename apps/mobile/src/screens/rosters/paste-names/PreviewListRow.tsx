import { Badge, ListRow, Tile } from '@airmark/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import type { PreviewRow, SkipReason } from '@/domain/rosters/importPreview';

import { formatExcerpt } from './formatExcerpt';

type SkipBadgeProps = { reason: SkipReason };

function SkipBadge({ reason }: SkipBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-1/2">
      <Badge label={t(`rosters.preview.skipped.${reason}`)} />
    </View>
  );
}

type PreviewListRowProps = { row: PreviewRow; onPress: () => void };

export function PreviewListRow({ row, onPress }: PreviewListRowProps): ReactElement {
  const { t } = useTranslation();
  const { lineNumber } = row;

  switch (row.kind) {
    case 'included':
      return (
        <ListRow
          leading={<BibTile athlete={row.athlete} />}
          title={<AthleteName athlete={row.athlete} />}
          hasChevron
          onPress={onPress}
        />
      );
    case 'skipped':
      return (
        <ListRow
          leading={<BibTile athlete={row.athlete} />}
          title={<AthleteName athlete={row.athlete} color="muted" />}
          trailing={<SkipBadge reason={row.reason} />}
          onPress={onPress}
        />
      );
    case 'ignored':
      return (
        <ListRow
          leading={<Tile icon={Minus} tone="neutral" />}
          title={formatExcerpt(row.text)}
          titleColor="muted"
          subtitle={t('rosters.preview.line', { lineNumber })}
          trailing={<SkipBadge reason="excluded" />}
          onPress={onPress}
        />
      );
    case 'unreadable':
      return (
        <ListRow
          leading={<Tile icon={CircleAlert} tone="warning" />}
          title={formatExcerpt(row.text)}
          subtitle={t('rosters.preview.lineError', {
            lineNumber,
            reason: t(`athletes.lineErrors.${row.reason}`),
          })}
          hasChevron
          onPress={onPress}
        />
      );
  }
}
