/* react-native-web applies a Switch's thumbColor only while it is off. A phone always applies it. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
