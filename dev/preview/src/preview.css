/* react-native-web ignores thumbColor on a checked Switch, and sets teal in an inline style. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  /* biome-ignore lint/complexity/noImportantStyles: it must override that inline style. */
  background-color: white !important;
}
