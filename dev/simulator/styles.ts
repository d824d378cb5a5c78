import { SCREEN_MARGIN } from '@airmark/ui';
import { StyleSheet } from 'react-native';

// Not class names: Tailwind compiles only those that it finds in shipped code.
export const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: 368,
    maxWidth: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 32,
    borderWidth: 1,
  },
  panelContent: { gap: 8, padding: SCREEN_MARGIN },
  panelHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    paddingLeft: 4,
  },
  playbackCard: { gap: 10 },
  playbackMessage: { minHeight: 36 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rowFill: { flexGrow: 1, flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 48,
  },
  tab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: SCREEN_MARGIN - 2,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
  },
});
