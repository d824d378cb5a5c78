import { screen } from '@testing-library/react-native';

export function listButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(button => String(button.props.accessibilityLabel));
}
