/*
 * On a phone, a covered screen keeps its layout. In a browser the stack hides it with display: none,
 * so a list would measure its rows as 0 high, render all of them and lose its scroll offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}
