import { Badge, Card, ListGroup, ListRow, SectionHeader, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Protocol } from '@/domain/protocols/protocol';
import { getProtocolKind } from '@/domain/protocols/protocolKind';

type ProtocolGuideProps = { protocol: Protocol };

/** What the protocol measures and why, and how to coach it. */
export function ProtocolGuide({ protocol }: ProtocolGuideProps): ReactElement {
  const { t } = useTranslation();
  const kind = getProtocolKind(protocol);
  return (
    <>
      <View>
        <SectionHeader title={t('protocols.detail.measures')} />
        <ListGroup>
          <Text className="p-4">{t(`protocols.kinds.${kind}.purpose`)}</Text>
          {protocol.metrics.map((metric, index) => (
            <ListRow
              key={metric}
              title={t(`metrics.fullName.${metric}`)}
              subtitle={t(`protocols.detail.metrics.${metric}`)}
              trailing={
                index === 0 && <Badge tone="accent" label={t('protocols.detail.primaryMetric')} />
              }
            />
          ))}
        </ListGroup>
      </View>
      <View>
        <SectionHeader title={t('protocols.detail.technique')} />
        <Card className="p-4">
          <Text>{t(`protocols.kinds.${kind}.technique`)}</Text>
        </Card>
      </View>
    </>
  );
}
