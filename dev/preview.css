@font-face {
  font-family: Inter;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-style: normal;
  font-display: swap;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#dcdee3, #202024);
}

body {
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  height: 100dvh;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* Inside the control, where no rounded group can clip it, and in a colour that no button has. */
:focus-visible:not(input, textarea) {
  outline: 3px solid #3b8bf2;
  outline-offset: -3px;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * On a phone, a covered screen keeps its size. The navigator's browser build
 * collapses it, and a list whose rows measure nothing would mount them all.
 */
#app div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* It also leaves the other tabs under the current one, where the Tab key would reach them. */
#app [aria-hidden='true']:has(button) {
  visibility: hidden;
}

.strip {
  font:
    13px/19px Inter,
    sans-serif;
  color: light-dark(#5c3800, #f5be57);
  background: light-dark(#fdf1da, #2e2410);

  summary {
    padding: 4px 16px;
    font-weight: 600;
    cursor: pointer;
  }

  div {
    max-height: 60dvh;
    padding: 0 16px;
    overflow-y: auto;
    scrollbar-width: thin;
    overflow-wrap: anywhere;
  }

  button,
  select {
    margin: 0 4px 4px 0;
    padding: 8px 12px;
    border: 1px solid;
    border-radius: 999px;
    font: inherit;
    color: inherit;
    background: Canvas;
    cursor: pointer;
  }
}
