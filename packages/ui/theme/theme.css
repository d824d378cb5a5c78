/*
 * The design tokens. They replace HeroUI Native's style sheet, whose token names they keep:
 * Uniwind can scope only one block of variables per theme.
 */
@layer theme {
  :root {
    @variant light {
      --color-background: #eceae6;
      --color-surface: #fdfcfb;
      --color-inset: #e1ded9;
      --color-default: #e1ded9;
      --color-inverse: #17181c;
      --color-foreground: #17181c;
      --color-muted: #5b5c63;
      --color-border: rgba(23, 24, 28, 0.09);
      --color-backdrop: rgba(0, 0, 0, 0.55);
      --color-accent: #2f45e8;
      --color-accent-foreground: #ffffff;
      --color-accent-text: #2639cf;
      --color-accent-soft: #e3e6fc;
      --color-success: #0c7440;
      --color-success-soft: #d9f1e2;
      --color-danger: #be2a22;
      --color-danger-soft: #fbe2df;
      --color-warning: #7d5400;
      --color-warning-soft: #fcebc0;
      --color-personal-best: #7d5400;
      --color-personal-best-soft: #fcebc0;
      --color-gold: #ffcb52;
      --surface-shadow: 0 8px 20px rgba(23, 24, 28, 0.05);
      --overlay-shadow: 0 8px 24px rgba(23, 24, 28, 0.22);
      --field-shadow: 0 1px 3px rgba(23, 24, 28, 0.14);
    }

    @variant dark {
      --color-background: #101114;
      --color-surface: #1e2026;
      --color-inset: #2c2f37;
      --color-default: #2c2f37;
      --color-inverse: #1e2026;
      --color-foreground: #f5f4f1;
      --color-muted: #a5a7b0;
      --color-border: rgba(245, 244, 241, 0.1);
      --color-backdrop: rgba(0, 0, 0, 0.7);
      --color-accent: #4459f5;
      --color-accent-foreground: #ffffff;
      --color-accent-text: #a3afff;
      --color-accent-soft: #252b57;
      --color-success: #43dc8b;
      --color-success-soft: #153627;
      --color-danger: #ff7a6e;
      --color-danger-soft: #43201e;
      --color-warning: #ffcb52;
      --color-warning-soft: #3d3114;
      --color-personal-best: #ffcb52;
      --color-personal-best-soft: #3d3114;
      --color-gold: #ffcb52;
      --surface-shadow: 0 0 0 rgba(0, 0, 0, 0);
      --overlay-shadow: 0 8px 24px rgba(0, 0, 0, 0.55);
      --field-shadow: 0 1px 3px rgba(0, 0, 0, 0.3);
    }
  }
}

@theme inline static {
  --theme: default;
  --shadow-surface: var(--surface-shadow);
  --shadow-overlay: var(--overlay-shadow);
  --shadow-field: var(--field-shadow);
}

@theme {
  /* One family per weight: Android ignores fontWeight for fonts loaded at run time. */
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
  --font-measurement: 'BarlowCondensed_600SemiBold';

  --text-display: 56px;
  --text-title: 32px;
  --text-headline: 28px;
  --text-heading: 22px;
  --text-subheading: 17px;
  --text-button: 16px;
  --text-body: 15px;
  --text-caption: 13px;
  --text-overline: 11px;

  --radius-tile: 14px;
  --radius-field: 18px;
  --radius-card: 24px;
  --radius-hero: 28px;
  --radius-sheet: 32px;
}
