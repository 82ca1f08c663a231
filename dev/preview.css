@font-face {
  font-family: PretendardStd-Regular;
  src: url('../assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-Medium;
  src: url('../assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../assets/fonts/PretendardStd-Bold.otf');
}
@font-face {
  font-family: PretendardStd-ExtraBold;
  src: url('../assets/fonts/PretendardStd-ExtraBold.otf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The phone frame, for a wide window with a mouse. The transform makes it contain the modals. */
@media (min-width: 700px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #ece9f1;
  }
  body {
    --frame-width: 390px;
    --frame-height: min(844px, 100vh - 32px);
    width: var(--frame-width);
    height: var(--frame-height);
    border-radius: 28px;
    box-shadow: 0 20px 44px #3a2a6a33;
    transform: translateZ(0);
  }
  /* The app positions this view in page coordinates, whose origin on a phone is the frame's. */
  [data-testid='double-tap-blocker'] {
    translate: calc((var(--frame-width) - 100vw) / 2) calc((var(--frame-height) - 100vh) / 2);
  }
}

@media (prefers-color-scheme: dark) {
  html {
    background: #08080b;
  }
}
