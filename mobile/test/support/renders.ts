import { screen } from '@testing-library/react-native';

function listComponents() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'function');
}

/**
 * Returns how many instances of each component `runAction` made their parent render again, by
 * component name. React gives exactly those instances a new props object.
 */
export async function countRenders(runAction: () => unknown) {
  const oldProps = new Set(listComponents().map(({ props }) => props));
  await runAction();
  const renderCounts: Record<string, number> = {};
  for (const { type, props } of listComponents()) {
    if (!oldProps.has(props)) renderCounts[type.name] = (renderCounts[type.name] ?? 0) + 1;
  }
  return renderCounts;
}
