/*
 * A phone keeps the layout of a covered screen. The navigators hide one here with display: none,
 * under which a virtualized list measures every row as empty and mounts ever more of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
