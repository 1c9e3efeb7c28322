@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
}

@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no focus ring, and Chromium's would cover the field's own border. */
#root :is(input[aria-label], textarea) {
  outline: none;
}
