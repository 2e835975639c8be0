body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
}

video {
  position: absolute;
  object-fit: cover;
  /* Sets a camera off from the screen that it lies on. */
  outline: 1px solid rgb(0 0 0 / 40%);
}

video.whole {
  object-fit: contain;
  background: black;
}

video.mirrored {
  transform: scaleX(-1);
}

/* One's own screen has words drawn over it, and may hold its own picture without end. */
video.dimmed {
  filter: brightness(0.25);
}

/* Android shows a play button until the first frame. */
video:not(.painting) {
  opacity: 0;
}
