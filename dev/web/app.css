@font-face {
  font-family: NotoSansJP-Regular;
  font-display: swap;
  src: url(../../assets/fonts/NotoSansJP-Regular.ttf);
}
@font-face {
  font-family: NotoSansJP-Bold;
  font-display: swap;
  src: url(../../assets/fonts/NotoSansJP-Bold.ttf);
}
html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
/* Phones draw scroll bars over the content. */
* {
  scrollbar-width: none;
}
/* A covered screen keeps its layout, as on a phone. With display: none, FlashList measures every
   row as 0 high and renders them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
