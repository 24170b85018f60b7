import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { LAYER_STYLES } from '@/components/training/demo/layerStyles';
import { type Theme, THEMES } from '@/theme/tokens';
import { groupItems, splitIntoChunks } from '@core/collections/lists';
import { getBuiltInExercises } from '@core/training/catalog/builtInExercises';
import type { BuiltInExercise } from '@core/training/catalog/catalogTypes';
import { createExerciseScene } from '@core/training/demos/createExerciseScene';
import { getDemos } from '@core/training/demos/demoLibrary';
import { LAYER_NAMES, type LayerPaths } from '@core/training/demos/renderFrame';
import { formatViewBox, renderAnimationBackground, renderKeyframe } from '@core/training/demos/renderScene';

const USAGE = 'Usage: tsx scripts/renderDemoSheets.ts <output directory> [demo id...] [--dark] [--every-exercise]';
const TILE_SIZE = 196;
const CELL_WIDTH = 2 * TILE_SIZE + 8;
const CELL_HEIGHT = TILE_SIZE + 24;
const COLUMN_COUNT = 4;
const ROW_COUNT = 6;

function renderPaths(paths: LayerPaths, theme: Theme): string {
  return LAYER_NAMES.filter((layer) => paths[layer])
    .map((layer) => {
      const { fill, stroke = 'none', strokeWidth = 0 } = LAYER_STYLES[theme.scheme][layer];
      return `<path d="${paths[layer]}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
    })
    .join('');
}

/** The start and end pose. A cyclic animation ends where it starts, so it shows an intermediate pose. */
function renderCell(exercise: BuiltInExercise, label: string, theme: Theme): string {
  const scene = createExerciseScene(exercise);
  const { viewBox, paths } = renderAnimationBackground(scene);
  const { keyframes } = scene.rig.timeline;
  const lastIndex = keyframes.length - 1;
  const endIndex =
    keyframes[0] === keyframes[lastIndex] ? Math.max(scene.stillIndex, Math.ceil(lastIndex / 4)) : lastIndex;
  const tiles = [0, endIndex].map(
    (keyframeIndex, column) =>
      `<svg x="${column * TILE_SIZE}" y="20" width="${TILE_SIZE}" height="${TILE_SIZE}" viewBox="${formatViewBox(viewBox)}">` +
      `${renderPaths({ ...paths, ...renderKeyframe(scene, keyframeIndex) }, theme)}</svg>`,
  );
  return (
    `<text x="2" y="15" fill="${theme.colors.text}">${label}</text>` +
    `<rect y="20" width="${2 * TILE_SIZE}" height="${TILE_SIZE}" rx="12" fill="${theme.colors.surfaceInset}"/>${tiles.join('')}`
  );
}

function renderSheet(cells: string[], theme: Theme): string {
  const groups = cells.map((cell, index) => {
    const x = (index % COLUMN_COUNT) * CELL_WIDTH;
    const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    return `<g transform="translate(${x + 4} ${y})">${cell}</g>`;
  });
  const size = `width="${COLUMN_COUNT * CELL_WIDTH}" height="${Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT}"`;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif" font-size="15" stroke-linejoin="round">` +
    `<rect width="100%" height="100%" fill="${theme.colors.surface}"/>${groups.join('')}</svg>`
  );
}

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: { dark: { type: 'boolean' }, 'every-exercise': { type: 'boolean' } },
});
const [outputDirectory, ...requestedDemoIds] = positionals;
if (!outputDirectory) {
  console.error(USAGE);
  process.exit(1);
}
const unknownDemoId = requestedDemoIds.find((id) => !getDemos().has(id));
if (unknownDemoId) {
  console.error(`Unknown demo id "${unknownDemoId}".`);
  process.exit(1);
}

const theme = flags.dark ? THEMES.dark : THEMES.light;
const exercisesByDemoId = groupItems(getBuiltInExercises(), ({ demo }) => demo.id);
const demoIds = requestedDemoIds.length > 0 ? requestedDemoIds : [...getDemos().keys()];
const cells = demoIds.flatMap((demoId) => {
  const exercises = exercisesByDemoId.get(demoId) ?? [];
  return flags['every-exercise']
    ? exercises.map((exercise) => renderCell(exercise, exercise.id, theme))
    : exercises.slice(0, 1).map((exercise) => renderCell(exercise, demoId, theme));
});

mkdirSync(outputDirectory, { recursive: true });
const sheets = splitIntoChunks(cells, COLUMN_COUNT * ROW_COUNT);
sheets.forEach((sheetCells, index) => {
  writeFileSync(
    join(outputDirectory, `sheet-${String(index + 1).padStart(2, '0')}.svg`),
    renderSheet(sheetCells, theme),
  );
});
console.log(`Wrote ${cells.length} demos on ${sheets.length} sheets to ${outputDirectory}.`);
