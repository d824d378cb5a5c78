/* react-native-safe-area-context reads the insets from the padding of this probe element. */
@media (orientation: portrait) {
  body > div[style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

@media (orientation: portrait) and (min-height: 800px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 47px 0 34px !important;
  }
}

@media (orientation: landscape) and (min-width: 800px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 0 47px 21px !important;
  }
}

@media (min-width: 700px) and (min-height: 700px) {
  body > div[style*='safe-area-inset-top'] {
    padding: 24px 0 20px !important;
  }
}

/* A phone has no scroll bar gutter, focus ring on inputs or text selection by dragging. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
  resize: none;
}

body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

/* HeroUI positions the switch thumb with `start`, which Reanimated does not apply in a browser. */
[role='switch'][aria-checked='true'] > div {
  inset-inline: auto 2px !important;
}

[data-testid='drag-handle'] {
  touch-action: none;
}

/* On a phone, smaller nested text does not make its line taller. */
.font-measurement > span {
  line-height: 0;
}

/* A covered screen keeps its layout on a phone. With none, FlashList would render every row. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
