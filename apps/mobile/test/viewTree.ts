import { screen } from '@testing-library/react-native';

function listNativeViews() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
}

/** Returns the strings that `node` renders without a native view between. */
function listDirectStrings(node): string[] {
  return node.children.flatMap((child) => {
    if (typeof child === 'string') {
      return [child];
    }
    return typeof child.type === 'string' ? [] : listDirectStrings(child);
  });
}

/** React Native refuses these strings, although a browser and the test renderer accept them. */
export function listStringsOutsideText() {
  return listNativeViews()
    .filter((view) => view.type !== 'Text')
    .flatMap(listDirectStrings);
}

/** Returns the props of each pressable view that lacks a role, or both a label and text. */
export function listInaccessibleControls() {
  const controls = listNativeViews().filter(({ type, props }) => type === 'View' && props.onClick);
  const hasName = (view) => view.props.accessibilityLabel || view.findAll((node) => node.type === 'Text').length > 0;
  return controls.filter((view) => !view.props.role || !hasName(view)).map((view) => view.props);
}
