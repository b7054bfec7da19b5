export function MainNavigator() {
  return null;
}
