import { Badge, ListRow, Tile, useIsNarrowWindow } from '@airmark/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AthleteName } from '@/components/athletes/AthleteName';
import { BibTile } from '@/components/athletes/BibTile';
import { joinCaption } from '@/components/results/joinText';
import type { PreviewRow, SkipReason } from '@/domain/rosters/importPreview';

import { formatExcerpt } from './formatExcerpt';

type SkipProps = { subtitle?: string; trailing?: ReactElement };

type PreviewListRowProps = { row: PreviewRow; onPress: () => void };

export function PreviewListRow({ row, onPress }: PreviewListRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { lineNumber } = row;

  function getSkipProps(reason: SkipReason, subtitle?: string): SkipProps {
    const label = t(`rosters.preview.skipped.${reason}`);
    return isNarrow
      ? { subtitle: joinCaption([subtitle, label]) }
      : { subtitle, trailing: <Badge label={label} /> };
  }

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
          {...getSkipProps(row.reason)}
          onPress={onPress}
        />
      );
    case 'ignored':
      return (
        <ListRow
          leading={<Tile icon={Minus} tone="neutral" />}
          title={formatExcerpt(row.text)}
          titleColor="muted"
          {...getSkipProps('excluded', t('rosters.preview.line', { lineNumber }))}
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
