@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';
@import '@airmark/ui/theme/theme.css';

@source './src';
@source '../../packages/ui';
