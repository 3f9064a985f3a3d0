import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { once } from 'es-toolkit';
import { EXPO_COMMAND_OPTIONS } from './expoCommand';

const PACKAGE_DIRECTORY = dirname(require.resolve('expo-widgets/package.json'));
const BUNDLE_PATH = join(PACKAGE_DIRECTORY, 'bundle/build/ExpoWidgets.bundle');

/** Loads the bundle that the widget extension runs. The script that builds it is the one that Xcode calls. */
const loadRuntime = once(() => {
  if (!existsSync(BUNDLE_PATH)) {
    execFileSync(process.execPath, [join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs')], EXPO_COMMAND_OPTIONS);
  }
  const context = createContext();
  runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context);
  return context;
});

/** Evaluates the source text of layout as WidgetsJSRuntime.swift does. */
export function evaluateLayout(layout, props, environment) {
  const renderCall = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  return JSON.parse(runInContext(`__expoWidgetLayout = (${layout}); JSON.stringify(${renderCall})`, loadRuntime()));
}

/** Returns node and its descendants in document order. */
export function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

export function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text ?? []);
}

export function listModifiers(node) {
  return listNodes(node).flatMap(({ props }) => props.modifiers ?? []);
}

/** Returns the view and modifier types of node that the extension's Swift source does not name. It would skip them. */
export function listUnsupportedTypes(node) {
  const swiftSource = [
    join(PACKAGE_DIRECTORY, 'ios/Widgets/DynamicView.swift'),
    join(PACKAGE_DIRECTORY, 'ios/Widgets/WidgetModifiers.swift'),
    join(dirname(require.resolve('@expo/ui/package.json')), 'ios/Modifiers/ViewModifierRegistry.swift'),
  ]
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const types = [...listNodes(node).map(({ type }) => type), ...listModifiers(node).map(({ $type }) => $type)];
  return types.filter((type) => !swiftSource.includes(`"${type}"`));
}
