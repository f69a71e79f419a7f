@font-face {
  font-family: CMUSerif-Roman;
  src: url('../../assets/fonts/CMUSerif-Roman.ttf');
}
@font-face {
  font-family: Spectral-Regular;
  src: url('../../assets/fonts/Spectral-Regular.ttf');
}
@font-face {
  font-family: IBMPlexMono-Regular;
  src: url('../../assets/fonts/IBMPlexMono-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#fff, #000);
  --surface: light-dark(#f4f4f4, #111);
  --text-primary: light-dark(#000, #fff);
  --text-secondary: light-dark(#666, #999);
  --divider: light-dark(#d4d4d4, #2a2a2a);
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

/* react-native-web ignores an input's selectionColor. */
::selection {
  background: light-dark(#d4d4d4, #595959);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: var(--background);
}
#root {
  display: flex;
}
#root:empty::before {
  content: 'Starting…';
  margin: auto;
}
#root:empty::before,
.label {
  font: 11px/16px IBMPlexMono-Regular;
  letter-spacing: 1.4px;
  text-transform: uppercase;
  color: var(--text-secondary);
}

/* The phone */

.phone {
  overflow: hidden;
}
.phone * {
  scrollbar-width: none;
}
.phone input:focus {
  outline: none;
}
/* react-native-safe-area-context reads the insets from this element's padding. */
.phone > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}
/* The status bar and the home bar. */
.phone::before,
.phone::after {
  position: fixed;
  z-index: 10000;
  color: var(--text-primary);
  pointer-events: none;
}
.phone::before {
  content: '9:41';
  top: 2px;
  left: 36px;
  font: 600 14px / var(--inset-top) sans-serif;
}
.phone::after {
  content: '';
  bottom: 6px;
  left: 33%;
  width: 34%;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.picker {
  box-sizing: border-box;
  width: calc(100% - 48px);
  padding: 16px 24px 8px;
  border: 1px solid var(--text-primary);
  background: var(--background);
}
.picker::backdrop {
  background: rgb(0 0 0 / 50%);
}
.picker button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  height: 56px;
  padding: 0;
  border: 0;
  border-top: 1px solid var(--divider);
  background: none;
  color: var(--text-primary);
  font: 20px CMUSerif-Roman;
  cursor: pointer;
}

/* The frame and the panel */

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 6vw, 80px);
  overflow: auto;
  background: var(--surface);
  color: var(--text-primary);
}
.desktop iframe {
  flex: none;
  width: 390px;
  height: clamp(640px, 100vh - 32px, 844px);
  border: 6px solid light-dark(#000, #2a2a2a);
  border-radius: 44px;
  background: var(--background);
}
.panel {
  width: 340px;
}
.panel h1 {
  margin: 0;
  font: 38px/44px CMUSerif-Roman;
}
.panel p {
  margin: 8px 0 0;
  font: 15px/22px Spectral-Regular;
  color: var(--text-secondary);
}
.panel section {
  margin-top: 24px;
}
.panel [role='group'] {
  display: grid;
  grid-template-columns: 88px 1fr;
  align-items: baseline;
}
.panel [role='group'] > div {
  padding-left: 16px;
  border-left: 1px solid var(--divider);
}
.panel [role='group'] > .label {
  padding-right: 12px;
  text-align: right;
}
.panel button {
  height: 36px;
  margin-right: 16px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font: 17px CMUSerif-Roman;
  cursor: pointer;
}
.panel button:hover,
.panel button[aria-pressed='true'] {
  color: var(--text-primary);
}
.panel button[aria-pressed='true'] {
  text-decoration: underline 1px;
  text-underline-offset: 6px;
}
