import {
  IconButton,
  ListGroup,
  ListGroupItem,
  PageTitle,
  Screen,
  ScreenList,
  SectionHeader,
} from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listCustomProtocols } from '@/application/protocols/protocolQueries';
import { DEFAULT_PROTOCOLS } from '@/domain/protocols/defaultProtocols';
import { useLocalQuery } from '@/hooks/useLocalQuery';

import { ProtocolRow } from './components/ProtocolRow';

export function ProtocolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customProtocols = useLocalQuery(listCustomProtocols);
  const customCount = customProtocols.length;

  return (
    <Screen>
      <ScreenList
        data={customProtocols}
        keyExtractor={protocol => protocol.id}
        ListHeaderComponent={
          <>
            <PageTitle
              title={t('common.tabs.Protocols')}
              subtitle={t('protocols.list.subtitle', {
                defaultCount: DEFAULT_PROTOCOLS.length,
                count: customCount,
              })}
              action={
                <IconButton
                  icon={Plus}
                  label={t('protocols.list.create')}
                  onPress={() => navigation.navigate('ProtocolEditor', { mode: 'create' })}
                />
              }
            />
            {customCount > 0 && (
              <SectionHeader title={t('protocols.list.custom')} className="mt-3" />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === customCount - 1}>
            <ProtocolRow protocol={item} />
          </ListGroupItem>
        )}
        ListFooterComponent={
          <>
            <SectionHeader title={t('protocols.list.defaults')} className="mt-3" />
            <ListGroup>
              {DEFAULT_PROTOCOLS.map(protocol => (
                <ProtocolRow key={protocol.id} protocol={protocol} />
              ))}
            </ListGroup>
          </>
        }
      />
    </Screen>
  );
}
