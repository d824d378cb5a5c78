import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ScopedTheme, useCSSVariable, useUniwind } from 'uniwind';

const COLOR_NAMES = [
  'background',
  'surface',
  'inset',
  'inverse',
  'foreground',
  'muted',
  'border',
  'backdrop',
  'accent',
  'accent-foreground',
  'accent-text',
  'accent-soft',
  'success',
  'danger',
  'warning',
  'personal-best',
  'gold',
] as const;
const COLOR_VARIABLES = COLOR_NAMES.map(name => `--color-${name}`);

export type ColorName = (typeof COLOR_NAMES)[number];
type ThemeColors = Record<ColorName, string>;
type ThemeName = 'light' | 'dark';

const ThemeColorsContext = createContext<ThemeColors | null>(null);

/** Resolves the color tokens once per theme scope, for SVG, Skia and other color props. */
export function ThemeColorsProvider({ children }: PropsWithChildren): ReactElement {
  const values = useCSSVariable(COLOR_VARIABLES);
  const colors = useMemo(
    () =>
      Object.fromEntries(COLOR_NAMES.map((name, index) => [name, values[index]])) as ThemeColors,
    [values],
  );
  return <ThemeColorsContext value={colors}>{children}</ThemeColorsContext>;
}

export function useThemeColors(): ThemeColors {
  const colors = use(ThemeColorsContext);
  if (!colors) throw new Error('useThemeColors requires a UiProvider ancestor');
  return colors;
}

export function useThemeName(): ThemeName {
  return useUniwind().theme === 'dark' ? 'dark' : 'light';
}

type ThemeScopeProps = PropsWithChildren<{ theme: ThemeName }>;

/** Renders `children` in `theme`, regardless of the system theme. */
export function ThemeScope({ theme, children }: ThemeScopeProps): ReactElement {
  return (
    <ScopedTheme theme={theme}>
      <ThemeColorsProvider>{children}</ThemeColorsProvider>
    </ScopedTheme>
  );
}
