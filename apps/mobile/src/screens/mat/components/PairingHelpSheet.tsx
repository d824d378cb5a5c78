import { Button, ListGroup, ListRow, Sheet, Tile } from '@airmark/ui';
import Plug from 'lucide-react-native/icons/plug';
import Power from 'lucide-react-native/icons/power';
import Signal from 'lucide-react-native/icons/signal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const TIPS = [
  { key: 'power', icon: Power },
  { key: 'range', icon: Signal },
  { key: 'otherDevice', icon: Smartphone },
  { key: 'chronopic', icon: Plug },
] as const;

type PairingHelpSheetProps = { onClose: () => void };

export function PairingHelpSheet({ onClose }: PairingHelpSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('mat.help.title')} onClose={onClose}>
      <ListGroup>
        {TIPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<Tile icon={icon} />}
            title={t(`mat.help.${key}.title`)}
            subtitle={t(`mat.help.${key}.message`)}
          />
        ))}
      </ListGroup>
      <Button label={t('mat.help.dismiss')} onPress={onClose} />
    </Sheet>
  );
}
