import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useUiLabels } from '../provider/UiLabels';
import { useThemeColors, type ColorName } from '../theme/ThemeColors';

type SpinnerProps = { color?: ColorName };

export function Spinner({ color = 'accent-text' }: SpinnerProps): ReactElement {
  const labels = useUiLabels();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={labels.loading} color={colors[color]} />;
}
