@import 'tailwindcss';
@import 'uniwind';
@import '@airmark/ui/theme/theme.css';

@source './src';
@source '../../packages/ui';
