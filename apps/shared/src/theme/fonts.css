/* The families of fontFamilies in tokens.ts, for the preview and the console. */
@font-face {
  font-family: Vazirmatn-Regular;
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2');
}
@font-face {
  font-family: Vazirmatn-SemiBold;
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-SemiBold.woff2');
}
@font-face {
  font-family: Vazirmatn-Bold;
  src: url('vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2');
}
