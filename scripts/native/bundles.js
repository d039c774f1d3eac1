const { findFiles, inProject, readJson, runNode } = require('./project')

// Greedy, so that a nested node_modules wins.
const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/

// Builds production bundles with source maps, and returns the folder that holds them.
function exportBundles (name, platforms, flags = []) {
  const folder = inProject('.cache', name)
  const platformFlags = platforms.flatMap(platform => ['--platform', platform])
  runNode(['scripts/expo-cli.js', 'export', ...platformFlags, '--source-maps', '--output-dir', folder, ...flags])
  return folder
}

const packageFoldersOf = sources => [...new Set(sources.map(source => source.match(PACKAGE_FOLDER)?.[0]))].filter(Boolean)

// The folders of the packages that have code or assets in the exported bundles.
const bundledPackages = folder => packageFoldersOf(findFiles(folder, /\.map$/).flatMap(map => readJson(map).sources))

module.exports = { exportBundles, bundledPackages, packageFoldersOf }
