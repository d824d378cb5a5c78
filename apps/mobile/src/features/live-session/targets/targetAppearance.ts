import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const TARGET_APPEARANCE = {
  met: { icon: Check, color: 'success' },
  missed: { icon: X, color: 'danger' },
  notMeasured: { icon: Minus, color: 'muted' },
} as const;
