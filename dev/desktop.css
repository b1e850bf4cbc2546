/* The phone frame and the sidebar, which only a wide window shows. */

#sidebar {
  display: none;
  width: 400px;
  max-height: 100dvh;
  overflow-y: auto;
  color: #aeb4c0;
  font:
    16px/24px Figtree-Regular,
    sans-serif;

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin: 0 0 12px;
    color: #f4f5f7;
    font:
      32px/38px Figtree-Bold,
      sans-serif;
  }

  ul {
    display: grid;
    gap: 12px;
    margin: 28px 0;
    padding: 0;
  }

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 14px 14px 14px 16px;
    border: 1px solid #2b2f38;
    border-radius: 16px;
    background: #0c0d10;
  }

  h2 {
    margin: 0;
    color: #f4f5f7;
    font:
      16px/22px Figtree-SemiBold,
      sans-serif;
  }

  code {
    font:
      13px/18px Figtree-Medium,
      sans-serif;
    overflow-wrap: anywhere;
    user-select: all;
  }

  a,
  button {
    color: #ffb627;
    font:
      15px/20px Figtree-SemiBold,
      sans-serif;
    text-underline-offset: 4px;
  }

  button {
    flex: none;
    width: 80px;
    height: 44px;
    border: 0;
    border-radius: 22px;
    background: #30260f;
    cursor: pointer;
  }

  button:hover {
    filter: brightness(1.2);
  }

  button:active {
    opacity: 0.7;
  }
}

@media (min-width: 1000px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 80px;
    background: #1c1f25;
  }

  .phone {
    width: 390px;
    height: min(844px, 100dvh - 56px);
    padding: 10px;
    border-radius: 42px;
    background: #000;
    box-shadow:
      0 0 0 2px #3a3f4b,
      0 0 0 3px #565c6a,
      0 32px 80px rgb(0 0 0 / 60%);
  }

  #app {
    border-radius: 32px;
  }

  #sidebar {
    display: block;
  }

  /* Centres the dialog on the phone: half of the sidebar and its gap. */
  #share-sheet {
    translate: -240px;
  }
}
