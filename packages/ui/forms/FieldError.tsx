import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
