import { isAbsolute, join } from 'node:path';
import type { BuildOptions, InputOption } from 'rolldown';

/** Relative imports, our workspaces and rolldown's own decorator helpers. */
const BUNDLED_IMPORT = /^(\.|@dinfa\/|\0?@oxc-project)/;

/**
 * Bundles project code with the decorator metadata that Nest needs. Packages stay external, so
 * `outputDirectory` is relative to this workspace, where its dependencies resolve.
 */
export function createBundleOptions(input: InputOption, outputDirectory: string): BuildOptions {
  return {
    input,
    platform: 'node',
    tsconfig: join(import.meta.dirname, 'tsconfig.json'),
    external: (id) => !isAbsolute(id) && !BUNDLED_IMPORT.test(id),
    output: {
      dir: join(import.meta.dirname, outputDirectory),
      format: 'esm',
      sourcemap: true,
      cleanDir: true,
    },
  };
}

export default createBundleOptions({ main: 'src/main.ts', admin: 'src/admin/main.ts' }, 'dist');
