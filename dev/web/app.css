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
