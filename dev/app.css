@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

body {
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #0c0d10;
  -webkit-font-smoothing: antialiased;
}

.phone {
  height: 100%;
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  background: #0c0d10;
  /* Unlike `overflow: hidden`, this cannot be scrolled by focusing an off-screen control. */
  contain: strict;
}

#share-sheet {
  width: 320px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #22252d;
  color: #f4f5f7;
  font-family: Figtree-Bold;

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  pre {
    max-height: 50dvh;
    overflow: auto;
    font-size: 12px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  button {
    width: 100%;
    height: 44px;
    border: 0;
    border-radius: 22px;
    background: #ffb627;
    color: #1a1200;
    font: inherit;
  }
}
