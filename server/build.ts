import {build} from 'esbuild';
import packageJson from './package.json';

await build({
  entryPoints: ['main.ts', 'commands/*.ts', 'adapters/fileReader/child/main.ts'],
  outbase: '.',
  splitting: true,
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@repside/')),
});
