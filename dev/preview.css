:root {
  color-scheme: light dark;
  --accent: light-dark(#0b7a5c, #3dd6a3);
  --background: light-dark(#f2f2f7, #000);
  --surface: light-dark(#fff, #1c1c1e);
  --fill: light-dark(#e6e6eb, #2f2f33);
  accent-color: var(--accent);
}

/* Inter replaces San Francisco, with its spacing tightened to a similar width. */
* {
  font-family: 'Inter Variable', sans-serif !important;
  letter-spacing: -0.02em;
}

body {
  margin: 0;
  background: light-dark(#dfe0e6, #26262a);
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
}

/* In a phone-sized window the app fills the window, and the panel is below it. */
main {
  display: flex;
  flex-direction: column;
  width: 100vw;
  height: 100vh;
  overflow: hidden;
  background: var(--background);
}

@media (min-width: 500px) {
  main {
    width: 393px;
    height: min(852px, 100vh);
    border-radius: 24px;
  }
}

/* Like iOS, breaks a word that is wider than its line. */
main [dir='auto'] {
  overflow-wrap: anywhere;
}

/* Approximates the large title of a tab's first screen, whose header has no left button. */
main div:has(> div:empty + div > h1) {
  padding-right: 8px;

  h1 {
    font-size: 32px;
    font-weight: 700 !important;
  }
}

/* Like iOS, truncates a long title before it reaches the header's right button. */
main div:has(> h1:only-child) {
  flex-shrink: 1;

  + div {
    min-width: max-content;
  }
}

/* Inactive tabs stay behind the active one, where the keyboard could reach them. iOS detaches them. */
main [aria-hidden='true']:has(h1) {
  visibility: hidden;
}

aside {
  display: grid;
  gap: 12px;
  width: 260px;
  padding: 16px;
  font-size: 14px;

  h2 {
    margin: 8px 0 0;
    font-size: 15px;
  }

  label:has(select, [type='file'], [type='text']) {
    display: grid;
    gap: 4px;
  }

  ol {
    max-height: 160px;
    margin: 0;
    overflow-y: auto;
  }
}

.date-time-picker {
  max-width: 100%;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  font-size: 16px;
}

dialog {
  width: 280px;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
  white-space: pre-line;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h2 {
    margin: 4px 0 8px;
    font-size: 17px;
  }

  p {
    margin: 0 0 8px;
    font-size: 14px;
  }

  button {
    width: 100%;
    min-height: 44px;
    margin-top: 6px;
    border: 0;
    border-radius: 12px;
    background: var(--background);
    color: var(--accent);
    font-size: 16px;
  }

  .destructive {
    color: light-dark(#c9251c, #ff6b61);
  }
}
