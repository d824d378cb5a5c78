import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../controls/Button';
import { useUiLabels } from '../provider/UiLabels';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const labels = useUiLabels();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? labels.hidePassword : labels.showPassword}
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-3"
        />
      }
    />
  );
}
