import { Badge } from '@airmark/ui';
import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

const CONTACT_TONES = { unknown: 'neutral', land: 'accent', takeoff: 'success' } as const;

/** Shows the mat's contact live. A mat on the wrong input connects, but never sends an event. */
export function ContactCheck(): ReactElement {
  const { t } = useTranslation();
  const { matClient } = useServices();
  const [contact, setContact] = useState<keyof typeof CONTACT_TONES>('unknown');

  useEffect(() => matClient.onEvent(event => setContact(event.type)), [matClient]);

  return (
    <Badge
      icon={Footprints}
      tone={CONTACT_TONES[contact]}
      label={t(`mat.pairing.contact.${contact}`)}
    />
  );
}
