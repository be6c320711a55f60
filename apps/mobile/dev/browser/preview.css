body:has(.phone-frame) {
  display: grid;
  place-items: center;
  background: #deddd5;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #16211d;
  border-radius: 48px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
}

/* An iPhone's insets. SafeAreaProvider reads them from the padding of a hidden element. */
div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* A phone's scroll indicators take no room, and its text fields draw no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A native header shortens its title to fit its trailing controls; the browser's overlaps them. */
div[style*='max-width']:has(> h1) {
  flex-shrink: 1;
}

div[style*='max-width']:has(> h1) + div {
  min-width: fit-content;
}

/* A browser's image dragging would cancel a swipe made with the mouse. */
img {
  -webkit-user-drag: none;
}
