:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#e4e5ea, #141416);
  font:
    14px Vazirmatn-Regular,
    sans-serif;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
}
.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.panel {
  display: none;
}

@media (min-width: 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #2c2c2e,
      0 20px 60px #0004;
  }
  .panel {
    display: block;
    box-sizing: border-box;
    width: 340px;
    max-height: calc(100dvh - 32px);
    padding: 4px 20px 20px;
    overflow: auto;
    border-radius: 20px;
    background: light-dark(#fff, #242426);
  }
}

.panel h2 {
  margin: 16px 0 4px;
  font: 15px Vazirmatn-Bold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
.panel select,
.panel input[type='number'] {
  box-sizing: border-box;
  width: 140px;
  font: inherit;
}
.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.panel li {
  max-height: 90px;
  margin-bottom: 6px;
  overflow: auto;
  overflow-wrap: anywhere;
}
.panel small {
  display: block;
  color: light-dark(#666, #ababab);
}
.panel code {
  user-select: all;
}
.panel output {
  font: 28px monospace;
  letter-spacing: 4px;
  user-select: all;
}

/* Swipeable positions its actions by I18nManager.isRTL, which is always false in react-native-web. */
[dir='rtl'] [data-testid='swipeable-row'] > * > :not(:last-child) {
  direction: ltr;
}
