/* The design tokens. Names that HeroUI Native also defines restyle its components. */
@layer theme {
  :root {
    @variant light {
      --background: #eceae6;
      --surface: #fdfcfb;
      --inset: #e1ded9;
      --default: #e1ded9;
      --inverse: #17181c;
      --foreground: #17181c;
      --muted: #5b5c63;
      --border: rgba(23, 24, 28, 0.09);
      --backdrop: rgba(0, 0, 0, 0.55);
      --accent: #2f45e8;
      --accent-foreground: #ffffff;
      --accent-text: #2639cf;
      --accent-soft: #e3e6fc;
      --success: #0c7440;
      --success-soft: #d9f1e2;
      --danger: #be2a22;
      --danger-soft: #fbe2df;
      --warning: #7d5400;
      --warning-soft: #fcebc0;
      --personal-best: #7d5400;
      --personal-best-soft: #fcebc0;
      --gold: #ffcb52;
      --surface-shadow: 0 8px 20px rgba(23, 24, 28, 0.05);
      --overlay-shadow: 0 8px 24px rgba(23, 24, 28, 0.22);
      --field-shadow: 0 1px 3px rgba(23, 24, 28, 0.14);
    }

    @variant dark {
      --background: #101114;
      --surface: #1e2026;
      --inset: #2c2f37;
      --default: #2c2f37;
      --inverse: #1e2026;
      --foreground: #f5f4f1;
      --muted: #a5a7b0;
      --border: rgba(245, 244, 241, 0.1);
      --backdrop: rgba(0, 0, 0, 0.7);
      --accent: #4459f5;
      --accent-foreground: #ffffff;
      --accent-text: #a3afff;
      --accent-soft: #252b57;
      --success: #43dc8b;
      --success-soft: #153627;
      --danger: #ff7a6e;
      --danger-soft: #43201e;
      --warning: #ffcb52;
      --warning-soft: #3d3114;
      --personal-best: #ffcb52;
      --personal-best-soft: #3d3114;
      --gold: #ffcb52;
      --surface-shadow: 0 0 0 rgba(0, 0, 0, 0);
      --overlay-shadow: 0 8px 24px rgba(0, 0, 0, 0.55);
      --field-shadow: 0 1px 3px rgba(0, 0, 0, 0.3);
    }
  }
}

@theme inline static {
  --color-inset: var(--inset);
  --color-inverse: var(--inverse);
  --color-accent-text: var(--accent-text);
  --color-accent-soft: var(--accent-soft);
  --color-success-soft: var(--success-soft);
  --color-danger-soft: var(--danger-soft);
  --color-warning-soft: var(--warning-soft);
  --color-personal-best: var(--personal-best);
  --color-personal-best-soft: var(--personal-best-soft);
  --color-gold: var(--gold);
}

@theme {
  /* One family per weight: Android ignores fontWeight for fonts loaded at run time. */
  --font-normal: 'Inter_500Medium';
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
