@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: 'Pretendard-Medium';
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: 'Pretendard-Bold';
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

html {
  height: 100%;
  background: #1b1c20;
  color-scheme: dark;
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  /* Korean wraps between words. */
  word-break: keep-all;
}

* {
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100%;
  /* As on a phone, a double tap or a drag selects no label. */
  user-select: none;
}

/* A desktop window shows the app in a phone-sized frame; phones and tablets fill the screen. */
@media (min-width: 500px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 28px;
    box-shadow:
      0 0 0 8px #000,
      0 0 0 9px #3a3b42;
    /* Keeps fixed-position sheets inside the frame. */
    contain: paint;
  }
}
