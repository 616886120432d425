@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../src/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../src/assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../src/assets/fonts/JetBrainsMono-Bold.ttf');
}

/* The root element is the phone. In a narrow window it fills the window. */
html {
  --inset-top: 47px;
  --inset-bottom: 34px;
  height: 100%;
  color-scheme: dark;
  background: #242630;
}

/* The transform keeps modals, which have a fixed position, inside the phone. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* The safe-area library reads its insets from the padding of this element. */
body > [style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A FlashList inside an element with `display: none` never finishes its layout. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (max-height: 667px) {
  html {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (min-width: 800px) {
  html {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: 16px 0 0 calc(50vw - 385px);
  }

  #app,
  [aria-modal] {
    border-radius: 40px;
    overflow: hidden;
  }
}
