@font-face {
  font-family: 'IBMPlexSans-Regular';
  src: url('../../assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSans-Medium';
  src: url('../../assets/fonts/IBMPlexSans-Medium.ttf');
}
@font-face {
  font-family: 'IBMPlexSans-SemiBold';
  src: url('../../assets/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
}
#root {
  display: flex;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
